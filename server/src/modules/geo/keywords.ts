import { getPhoneticKeys } from './spelling.js';

function createKeySet(words: string): ReadonlySet<string> {
  return new Set(getPhoneticKeys(words));
}

export const STREET_PREFIX_KEYS = createKeySet(
  'οδός οδού οδό λεωφόρος λεωφόρου λεωφόρο λεωφ λεωφορ λ πλατεία πλατείας πλ πάροδος τέρμα ακτή',
);
export const STREET_SUFFIX_KEYS = createKeySet('street str avenue ave square sq road');
export const HIGHWAY_KEYS = createKeySet(
  'χλμ χλ χιλ χιλιόμετρο χιλιομ χμ km klm εο πεο εθνική εθνικής εθν επαρχιακή επαρχιακής επαρχ',
);
export const DIRECTION_KEYS = createKeySet('προς');
export const MUNICIPALITY_KEYS = createKeySet('δήμος δήμου δήμο δ κοινότητα municipality');
export const PREFECTURE_KEYS = createKeySet('νομός νομού νομό νομαρχία ενότητα περιφέρεια');

/** Town names that more often begin another name: Παραλία Ακράτας, Χώρα Άνδρου, Αγία Σοφία. */
export const GENERIC_NAME_KEYS = createKeySet(
  'Άγιος Αγίου Αγιά Αγίας Αγίων Παραλία Χώρα Κάμπος Κάστρο Γιαλός Σκάλα Λίμνη Λουτρά Ανατολικού',
);

const OTHER_COMMON_KEYS = createKeySet(
  `Ελλάδα Ελλάς Greece Hellas περιοχή θέση κέντρο όροφος
  ισόγειο έναντι απέναντι δίπλα κοντά σπίτι χωριό island center centre δεξιά αριστερά`,
);

const COMMON_KEYS = new Set([
  ...STREET_PREFIX_KEYS,
  ...STREET_SUFFIX_KEYS,
  ...HIGHWAY_KEYS,
  ...DIRECTION_KEYS,
  ...MUNICIPALITY_KEYS,
  ...PREFECTURE_KEYS,
  ...OTHER_COMMON_KEYS,
]);

/** A word of the address vocabulary is not read as a name. */
export function isCommonWord(key: string): boolean {
  return COMMON_KEYS.has(key);
}
