import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  unreadMessages_one: 'Μηνύματα, {{count}} αδιάβαστο',
  unreadMessages_other: 'Μηνύματα, {{count}} αδιάβαστα',
  crash: {
    title: 'Κάτι πήγε στραβά',
    message:
      'Το Timio δεν μπόρεσε να δείξει αυτή την οθόνη. Τα αιτήματα και οι προσφορές σου δεν επηρεάστηκαν.',
  },
};
