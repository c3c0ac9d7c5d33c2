import { isWithin, keyOf } from './repair.ts';

/** A buyer stands in for the recipient where the label names no other. */
export type Party = 'recipient' | 'buyer' | 'sender' | 'carrier';

const CONTACT_TOPICS = ['name', 'address', 'city', 'phone', 'details'] as const;

export type Topic =
  | (typeof CONTACT_TOPICS)[number]
  /** Belongs with a party, but not in the form. */
  | 'aside'
  | 'cod'
  /** Like `cod`, but may include more, so it yields to it. */
  | 'due'
  | 'total'
  | 'tracking'
  /** Any other number. */
  | 'figure'
  /** Free text, in which caption words are mere words. */
  | 'remark'
  | 'unknown';

export interface Meaning {
  party?: Party;
  topic?: Topic;
}

/**
 * Where a phrase counts as a caption even without a colon: anywhere in a line, at its start, or only
 * on a line of captions. A qualifier also joins its neighbour, as in "Telefon primaoca".
 */
type Reach = 'anywhere' | 'qualifier' | 'start' | 'alone';

export type Phrase = Meaning & { reach: Reach };

export const isContactTopic = (topic?: Topic) => CONTACT_TOPICS.some((each) => each === topic);

/** A number that is no part of an address and not to be collected. */
export const isFigure = (topic?: Topic) => topic === 'figure' || topic === 'tracking';

const combine = (firsts: string, seconds: string) =>
  firsts
    .split(', ')
    .flatMap((first) => seconds.split(', ').map((second) => `${first} ${second}`))
    .join(', ');

const OF_COD = 'otkupa, otkupnine, pouzeća, za otkup, za otkupninu, za pouzeće';

const PARTIES: Record<Party, Partial<Record<Reach, string>>> = {
  recipient: {
    anywhere: `primalac, primaoc, primatelj, ship to, deliver to, send to, dostaviti na adresu, delivery to,
      ${combine('adresa, podaci', 'za dostavu, za isporuku, za slanje, dostave, isporuke')}`,
    qualifier:
      'primaoca, primaocu, primatelja, primatelju, recipient, recipients, receiver, consignee, addressee',
    start: `dostaviti, dostaviti na, isporučiti, isporučiti na, uručiti, dostava na adresu, dostavna adresa,
      shipping address, delivery address, shipping details, destinatario, destinataire, empfänger`,
    alone: 'za, prima, to, kome, dostava za, isporuka za, pošiljka za, paket za, dostava na',
  },
  buyer: {
    qualifier: 'kupca, kupcu, naručioca, customer, buyer, billing',
    start: `kupac, naručilac, naručitelj, klijent, bill to, sold to, invoice to,
      ${combine('adresa, podaci', 'za račun, za naplatu, za fakturu, za plaćanje, računa')}`,
  },
  sender: {
    anywhere: 'pošiljalac, pošiljaoc, pošiljatelj, ship from, povratna adresa, return address',
    qualifier:
      'pošiljaoca, pošiljaocu, pošiljatelja, pošiljatelju, prodavca, sender, senders, shipper, consignor',
    start: `šalje, prodavac, prodavnica, trgovac, nalogodavac, dobavljač, seller, merchant, sold by, sent by,
      return to, vratiti na, adresa za povrat, adresa preuzimanja, mittente, absender, expéditeur`,
    alone: 'od, from, od koga, povrat, shop, web shop',
  },
  carrier: {
    anywhere: `call centar, call centre, call center, kontakt centar, korisnički servis, korisnička podrška,
      korisnička služba, customer service, customer care, customer support, info telefon, info tel, infolinija, reklamacije`,
    qualifier: 'kurira, vozača, prevoznika, poslovnice',
    start:
      'kurir, vozač, prevoznik, dostavljač, poslovnica, centrala, podrška, info, informacije, carrier, courier, support, hotline',
    alone: 'depo, depot, hub, magacin, sjedište',
  },
};

const TOPICS: Partial<Record<Topic, Partial<Record<Reach, string>>>> = {
  name: {
    anywhere: 'ime i prezime, prezime i ime, ime prezime, full name',
    start: 'ime, prezime, naziv, naziv firme, name, first name, last name, contact name, attn, n/r',
    alone: 'firma, kompanija, company',
  },
  address: {
    start:
      'adresa, ulica i broj, ulica i br, ulica i kućni broj, kućni broj, address, street, street address',
    alone: 'ulica, ul, naselje',
  },
  city: {
    anywhere: 'poštanski broj, pošt br, postal code, postcode, zip code',
    start: `grad, mjesto, mesto, opština, odredište, city, town, destination, ptt, ptt broj, zip, pošta i mjesto,
      poštanski broj i mjesto, ${combine('grad, mjesto', 'dostave, isporuke')}`,
    alone: 'pošta, pb, place',
  },
  phone: {
    anywhere:
      'tel, telefon, mob, mobilni, mobitel, gsm, viber, phone, telephone, broj telefona, br tel, br telefona, kontakt telefon, kontakt tel, phone number',
    start:
      'kontakt broj, broj mobilnog, broj mobilnog telefona, broj za kontakt, telefon za kontakt, mobile, fiksni, drugi telefon, drugi broj',
    alone: 't, m, ph',
  },
  details: {
    start:
      'kontakt, kontakt osoba, contact, contact person, podaci, podaci o, ime i adresa, name and address',
    alone: 'details',
  },
  aside: {
    anywhere: 'email, fax, faks, pib',
    start: 'država, zemlja, country, interfon',
    alone: 'mail, web, sprat, stan, ulaz',
  },
  cod: {
    anywhere: `otkup, otkupnina, otkupnine, otkupni iznos, otkupna vrijednost, otkupna cijena, pouzeće, pouzećem,
      pouzećem se plaća, cod, cod amount, cod value, cash on delivery, collect on delivery, ${combine('iznos, vrijednost', OF_COD)},
      ${combine('plaćanje, plaća se, platiti, iznos, naplata, naplatiti, za naplatu, ukupno', 'pouzećem')}`,
  },
  due: {
    anywhere: `za naplatu, iznos za naplatu, ukupno za naplatu, naplatiti, naplatiti od primaoca, naplatiti od kupca,
      ${combine('platiti, naplata, naplatiti, za uplatu, za plaćanje', 'kuriru, pri dostavi, pri preuzimanju, prilikom preuzimanja')},
      amount to collect, to collect, total to collect`,
    start: 'naplata, naplati, collect',
  },
  total: {
    anywhere: `ukupno, ukupan iznos, ukupna cijena, svega, za uplatu, za plaćanje, za platiti, grand total,
      order total, amount due, total due, ${combine('ukupno', 'za uplatu, za plaćanje, sa pdv, sa pdv om, sa dostavom')}`,
    start: 'total, iznos, amount',
  },
  tracking: {
    anywhere: `${combine('broj, br', 'pošiljke, paketa, za praćenje, adresnice, tovarnog lista')}, prijemni broj,
      ${combine('tracking, barcode, waybill, awb, shipment, parcel', 'no, nr, number, id')}, tracking code`,
    start: 'tracking, barcode, barkod, waybill, awb, adresnica, tovarni list',
  },
  figure: {
    anywhere: `masa, težina, weight, poštarina, postage, vrijednost, vrednost, declared value, osiguranje,
      referentni broj, referenca, reference, ref, žiro račun, tekući račun, iban, datum, međuzbir, subtotal, pdv, popust,
      ${combine('broj, br', 'narudžbe, porudžbine, računa, koleta, komada')},
      ${combine('naknada, provizija, trošak, troškovi, usluga, račun, žiro račun', OF_COD)}, cod fee, cod charge,
      ${combine('cijena, troškovi', 'dostave, usluge')}, ${combine('ukupno', 'bez pdv, artikala, komada, paketa, roba')},
      ${combine('vrijednost', 'pošiljke, robe')}, ${combine('masa, težina', 'pošiljke')}, total weight, ukupna masa,
      ${combine('insured, customs, invoice', 'value')}, osigurana vrijednost, ${combine('gross, net, actual, act', 'weight, wgt')},
      ${combine('ship, shipping, print, order', 'date')}, ${combine('uplatiti, uplata', 'na račun, na žiro račun')}`,
    start: `dostava, isporuka, cijena, naknada, provizija, količina, kol, paketa, koleta, komada, vrijeme, narudžba, porudžbina,
      račun, faktura, otpremnica, dimenzije, shipping, delivery, value, insurance, price, date,
      order, invoice, qty, pieces, vat, avans, uplaćeno`,
    alone: 'paket, pošiljka, kom, ruta, zona, šifra, id',
  },
  remark: {
    anywhere:
      'www, napomena, sadržaj, uslugu plaća, poštarinu plaća, dostavu plaća, troškove plaća, način plaćanja, potpis',
    start: `plaća, plaćanje, plaćeno, opis, artikal, artikli, proizvod, usluga, hvala, pozvati, lomljivo, note, notes,
      contents, description, item, payment, payment method, paid, signature, thank you, fragile`,
  },
};

const phrasesOf = (meaning: Meaning, lists: Partial<Record<Reach, string>>) =>
  Object.entries(lists).flatMap(([reach, list]) =>
    list.split(',').map((text) => [keyOf(text), { ...meaning, reach: reach as Reach }] as const),
  );

const PHRASES = new Map<string, Phrase>([
  ...Object.entries(TOPICS).flatMap(([topic, lists]) =>
    phrasesOf({ topic: topic as Topic }, lists),
  ),
  ...Object.entries(PARTIES).flatMap(([party, lists]) =>
    phrasesOf({ party: party as Party }, lists),
  ),
]);

export const findPhrase = (key: string) => PHRASES.get(key);

/** The letters that a word needs to be known despite one slip, and despite two. */
const LETTERS_FOR_SLIPS = [7, 10];
/** A colon after a word vouches for it as much as this many letters. */
const WORTH_OF_A_COLON = 2;

/** The caption that a misread word stands for. The longer the word, the more damage it survives. */
export function findDamagedPhrase(key: string, hasColon: boolean): Phrase | undefined {
  const evidence = key.length + (hasColon ? WORTH_OF_A_COLON : 0);
  const mostSlips = LETTERS_FOR_SLIPS.filter((letters) => evidence >= letters).length;
  for (let slips = 1; slips <= mostSlips; slips++) {
    for (const [known, phrase] of PHRASES) {
      const isDistinctive = hasColon || phrase.reach === 'anywhere' || phrase.topic === 'address';
      if (isDistinctive && isWithin(slips, key, known)) return phrase;
    }
  }
  return undefined;
}
