import { describe, expect, it } from 'vitest';
import { resolveAddress } from '../../src/modules/geo/resolve-address.js';
import type { Town } from '../../src/modules/geo/towns.js';

function formatTown(town: Town): string {
  return `${town.name.en}, ${town.region.en}`;
}

function expectTown(address: string, expectedTown: string): void {
  const resolved = resolveAddress(address);
  expect(resolved && formatTown(resolved.town)).toBe(expectedTown);
}

function getAlternatives(address: string): string[] | undefined {
  return resolveAddress(address)?.alternatives.map(formatTown);
}

const HERAKLION_SPELLINGS = [
  'Ηράκλειο',
  'ΗΡΑΚΛΕΙΟ',
  'ηρακλειο',
  'Heraklion',
  'Iraklio',
  'hrakleio',
];

describe('spelling', () => {
  it.each(HERAKLION_SPELLINGS)('reads %s as Heraklion', (address) => {
    expectTown(address, 'Heraklion, Crete');
  });

  it.each([
    ['8essaloniki', 'Thessaloniki, Macedonia'],
    ['Salonica', 'Thessaloniki, Macedonia'],
    ['Xalandri', 'Chalandri, Attica'],
    ['Halandri', 'Chalandri, Attica'],
    ['Chalandri', 'Chalandri, Attica'],
    ['3an8h', 'Xanthi, Thrace'],
    ['komothnh', 'Komotini, Rhodope'],
    ['Bolos', 'Volos, Magnesia'],
  ])('reads the Latin spelling %s', expectTown);

  it.each([
    ['Δήμος Έδεσσας', 'Edessa, Pella'],
    ['Δήμος Πατρέων', 'Patras, Achaea'],
    ['Τριπόλεως', 'Tripoli, Arcadia'],
    ['Αθήναι', 'Athens, Attica'],
    ['στον Πειραιά', 'Piraeus, Attica'],
  ])('reads the inflected name in %s', expectTown);

  it.each([
    ['Θεσ/νίκη', 'Thessaloniki, Macedonia'],
    ['Αλεξ/πολης', 'Alexandroupoli, Evros'],
    ['Αγ. Παρασκευή', 'Agia Paraskevi, Attica'],
    ['Ν. Σμύρνη', 'Nea Smyrni, Attica'],
    ['Π.Φάληρο', 'Palaio Faliro, Attica'],
  ])('expands the abbreviation in %s', expectTown);

  it.each([
    ['Θεσσαλονκη', 'Thessaloniki, Macedonia'],
    ['Καλαμτάα', 'Kalamata, Messinia'],
  ])('corrects the typo in %s', expectTown);

  it('reads Latin capitals inside a Greek word', () => {
    expectTown('BEPOΙΑ', 'Veria, Imathia');
  });
});

describe('streets', () => {
  it.each([
    ['Λεωφ. Αθηνών 12, Πάτρα', 'Patras, Achaea'],
    ['Πάτρα, Κορίνθου 40', 'Patras, Achaea'],
    ['Θεσσαλονίκης, Κατερίνη', 'Katerini, Pieria'],
    ['Άρτα Παλαιών Πατρών Γερμανού 3', 'Arta, Epirus'],
    ['12 Athinon Str, Lamia, Greece', 'Lamia, Phthiotis'],
  ])('ignores the street named after a town in %s', expectTown);

  it('follows a highway to its kilometre', () => {
    expectTown('20ό χλμ. Εθνικής Οδού Λάρισας - Βόλου', 'Chalki, Larissa');
  });

  it.each(['Ερμού 5', 'Λεωφ. Αθηνών 12'])('finds no town in the bare street %s', (address) => {
    expect(resolveAddress(address)).toBeUndefined();
  });
});

describe('postcodes', () => {
  it.each([
    ['Εγνατίας 20 Έδεσσα 582 00', 'Edessa, Pella'],
    ['Μύρινα, Τ.Κ. 81400, Λήμνος', 'Myrina, North Aegean'],
  ])('reads the town beside the postcode in %s', expectTown);

  it('chooses between towns of one name', () => {
    expectTown('Νέα Ιωνία 38446', 'Nea Ionia, Magnesia');
  });

  it('locates a village that the table lacks', () => {
    expectTown('Καλό Νερό, Μεσσηνία, 24500', 'Kyparissia, Messinia');
  });

  it('offers the named town when the postcode contradicts it', () => {
    expect(getAlternatives('Ερμού 5, Βόλος 10563')).toEqual(['Volos, Magnesia']);
  });

  it('does not read a telephone number as a postcode', () => {
    expectTown('Χαλκίδα, τηλ. 22210-84216', 'Chalkida, Evia');
  });
});

describe('areas', () => {
  it.each([
    ['Ηράκλειο Αττικής', 'Irakleio, Attica'],
    ['Καλλιθέα Χαλκιδικής', 'Kallithea, Halkidiki'],
    ['Ν. Ιωνία Βόλου', 'Nea Ionia, Magnesia'],
  ])('chooses the town inside the area in %s', expectTown);

  it('prefers the more specific of two names that agree', () => {
    expectTown('Λάρδος, Δήμος Ρόδου', 'Lardos, Dodecanese');
  });

  it.each([
    ['Καλλιθέα Ζακύνθου', 'Zakynthos, Ionian Islands'],
    ['Χώρα Άνδρου', 'Andros, Cyclades'],
  ])('prefers the area to a namesake outside it in %s', expectTown);

  it.each([
    ['Λήμνος', 'Myrina, North Aegean'],
    ['Σαντορίνη', 'Fira, Cyclades'],
    ['Τούμπα', 'Thessaloniki, Macedonia'],
    ['Μεταξουργείο', 'Athens, Attica'],
    ['Δήμος Αλμωπίας', 'Aridaia, Pella'],
    ['Νομός Ηλείας', 'Pyrgos, Ilia'],
  ])('finds the main town of %s', expectTown);
});

describe('alternatives', () => {
  it.each(HERAKLION_SPELLINGS)('offers the town in Attica for %s', (address) => {
    expect(getAlternatives(address)).toContain('Irakleio, Attica');
  });

  it.each([
    ['Νεάπολη', 'Neapoli, Crete'],
    ['Άγιος Γεώργιος', 'Agios Georgios, Imathia'],
  ])('names the regions of the other towns called %s', (address, expectedAlternative) => {
    expect(getAlternatives(address)).toContain(expectedAlternative);
  });

  it.each(['Βόλος', 'Ηράκλειο Αττικής', 'Ηράκλειο 71202'])('offers none for %s', (address) => {
    expect(getAlternatives(address)).toEqual([]);
  });
});

describe('unknown addresses', () => {
  it.each(['Izmir', 'London', 'Napoli', 'Λευκωσία', '10115 Berlin', 'Athens, Georgia, USA'])(
    'finds no town in the foreign address %s',
    (address) => {
      expect(resolveAddress(address)).toBeUndefined();
    },
  );

  it.each(['asdfgh', 'σπίτι μου', '...', '🏠🏠', 'constructor'])(
    'finds no town in %s',
    (address) => {
      expect(resolveAddress(address)).toBeUndefined();
    },
  );
});
