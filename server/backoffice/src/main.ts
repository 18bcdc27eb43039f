import { GoogleSignIn } from './pages/GoogleSignIn';
import { renderBackoffice } from './render-backoffice';

renderBackoffice(GoogleSignIn);
