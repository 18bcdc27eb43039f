import { renderBackoffice } from '../../backoffice/src/render-backoffice';
import { AccountPicker } from './AccountPicker';

renderBackoffice(AccountPicker);
