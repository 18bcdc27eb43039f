import { account } from './account';
import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { errors } from './errors';
import { legal } from './legal';
import { location } from './location';
import { navigation } from './navigation';
import { needs } from './needs';
import { notifications } from './notifications';
import { payment } from './payment';
import { photos } from './photos';
import { provider } from './provider';
import { review } from './review';
import { trust } from './trust';
import { validation } from './validation';
import { visit } from './visit';

export const en = {
  account,
  auth,
  chat,
  common,
  errors,
  legal,
  location,
  navigation,
  needs,
  notifications,
  payment,
  photos,
  provider,
  review,
  trust,
  validation,
  visit,
};
