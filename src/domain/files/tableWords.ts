import type { UrgeStatus } from '../../../shared/records';
import { fold } from '../fold';

// A file is in its author's language, whatever the app's is. The words are model-translated, and
// written as `wordsIn` leaves them.

/** For each field, the likeliest heading first. */
const HEADINGS = {
  id: 'id',
  currency: 'currency wahrung devise monnaie moneda divisa valuta waluta',
  link: 'link url links website webpage weblink webseite lien enlace collegamento lank adres',
  price: `price cost prices costs preis kosten prix cout precio coste prezzo costo prijs cena koszt
    pris kostnad amount value betrag montant importe importo bedrag kwota belopp`,
  category: 'category kategorie categorie categoria kategoria kategori type group',
  status: 'status state statut etat estado stato stan',
  decidedAt: `decidedat decided datedecided decidedon decisiondate datebought purchasedate boughton
    entschiedenam datededecision fechadedecision datadelladecisione gekozenop datadecyzji
    beslutadden`,
  parkedAt: `parkedat parked dateparked parkedon geparktam datedemiseenpause fechadepausa
    datadellapausa geparkeerdop dataodlozenia parkeradden dateadded added addedon created date datum
    fecha data hinzugefugt`,
  coolHours: 'coolhours',
  name: `name item items product products title thing what wish artikel produkt wunsch titel
    bezeichnung nom article produit nombre articulo producto nome articolo prodotto oggetto naam
    nazwa przedmiot rzecz namn vara sak description beschreibung descripcion descrizione
    omschrijving opis beskrivning`,
  note: `note notes comment comments why reason notiz notizen bemerkung kommentar remarque
    commentaire nota notas comentario commento notitie opmerking notatka uwagi anteckning
    description beschreibung descripcion descrizione omschrijving opis beskrivning`,
};

export type Field = keyof typeof HEADINGS;
export const FIELDS = Object.keys(HEADINGS) as Field[];

const STATUSES: Record<UrgeStatus, string> = {
  cooling: `cooling coolingoff waiting parked onice want wanted wish open bedenkzeit enreflexion
    enespera inattesa bedenktijd wpoczekalni betanketid`,
  ready: `ready readytodecide bereit adecider pordecidir dadecidere tijdomtekiezen dodecyzji
    dagsattvalja`,
  kept: 'kept letgo gespart economise ahorrado risparmiato bespaard odpuszczone sparat',
  bought: 'bought purchased ordered gekauft achete comprado comprato gekocht kupione kopt',
};

const TOTALS = `total totals subtotal grandtotal totalcost totalprice sum summe gesamt gesamtsumme
  somme suma totale somma totaal razem summa totalt`;

const listOf = (words: string): string[] => words.split(/\s+/);

/** Without case, accents or a remark in brackets: `Preis (€)` is `preis`. */
function wordsIn(text: string): string[] {
  return fold(text.slice(0, 60).replace(/[([].*/, '')).match(/[a-z]+/g) ?? [];
}

const keyOf = (text: string): string => wordsIn(text).join('');

type Ranks = Partial<Record<Field, number>>;

const RANKS_BY_WORD = new Map<string, Ranks>();
for (const field of FIELDS) {
  for (const [rank, word] of listOf(HEADINGS[field]).entries())
    RANKS_BY_WORD.set(word, { [field]: rank, ...RANKS_BY_WORD.get(word) });
}

/** The fields that this is a heading of, with 0 where it is the likeliest one. */
export function headingRanks(heading: string): Ranks {
  return /\d/.test(heading) ? {} : (RANKS_BY_WORD.get(keyOf(heading)) ?? {});
}

/** For a heading of several words, such as `Unit price` or `Product link`. */
export function mentions(heading: string, field: Field): boolean {
  const words = wordsIn(heading);
  const isPicture = words.some((word) => /^(?:image|img|photo|picture|bild|foto)$/.test(word));
  return !isPicture && listOf(HEADINGS[field]).some((known) => words.includes(known));
}

const STATUS_BY_WORD = new Map(
  (Object.keys(STATUSES) as UrgeStatus[]).flatMap((status) =>
    listOf(STATUSES[status]).map((word) => [word, status] as const)
  )
);

export function readStatus(text: string): UrgeStatus | undefined {
  return STATUS_BY_WORD.get(text) ?? STATUS_BY_WORD.get(keyOf(text));
}

const TOTAL_WORDS = new Set(listOf(TOTALS));

export function isTotalLabel(text: string): boolean {
  return !/\d/.test(text) && TOTAL_WORDS.has(keyOf(text));
}
