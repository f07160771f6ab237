import type { Locale, Product } from "@isego/contract";
import { testLogins } from "../logins";

export interface Person {
  name: string;
  bio: string;
  /** Without one, their handle at isego.test. */
  email?: string;
  locale?: Locale;
  bought?: Product;
}

const residents = {
  noor: {
    ...testLogins.visitor,
    bio: "Night-shift nurse at St Brannock's. I see this town at 4 a.m. and have opinions about its buses.",
  },
  teo: {
    ...testLogins.citizen,
    bought: "yearly",
    bio: "I read the budget so that you don't have to. You still should.",
  },
  gus: {
    ...testLogins.author,
    bio: "Halloran's Hardware, Market Street, since 1988. Keys cut while you argue.",
  },
  mara: {
    name: "Mara Lind",
    bought: "lifetime",
    bio: "Traffic engineer by day. I count things at junctions for fun.",
  },
  ines: {
    name: "Inés Carvajal",
    bought: "yearly",
    locale: "es",
    bio: "Farmacéutica en el barrio del Puerto. Pregunto mucho.",
  },
  walter: {
    name: "Walter Nkemelu",
    bought: "lifetime",
    bio: "Town clerk for 31 years, now retired and finally allowed a view.",
  },
  priya: {
    name: "Priya Raman",
    bought: "yearly",
    bio: "Renter, fifth flat in seven years. Build it, and build it next to me.",
  },
  jonas: {
    name: "Jonas Weidner",
    bought: "yearly",
    locale: "de",
    bio: "Heizungsbauer. Rechnet lieber nach, als zu glauben.",
  },
  amara: {
    name: "Amara Diallo",
    bought: "lifetime",
    bio: "Librarian at the Eastbank branch. Ask me anything, quietly.",
  },
  lucien: {
    name: "Lucien Marchetti",
    bought: "yearly",
    locale: "fr",
    bio: "Boulanger, debout à trois heures. Libéral, et de bonne humeur.",
  },
  yuki: { name: "Yuki Hoshino", bought: "yearly", bio: "Statistician. Compared with what?" },
  hamid: {
    name: "Hamid Rostami",
    bought: "yearly",
    bio: "I drive the number 7. Yes, I saw you running.",
  },
  dora: {
    name: "Dora Szabó",
    bought: "lifetime",
    bio: "Chair of the Old Town Society. Someone has to speak for the buildings.",
  },
  kwame: { name: "Kwame Boateng", bought: "yearly", bio: "Maths teacher, under-12s coach, tired." },
  elsa: {
    name: "Elsa Nyström",
    bought: "lifetime",
    bio: "Hydrologist. The river always gets the last word.",
  },
  rafael: {
    name: "Rafael Quintero",
    bought: "yearly",
    bio: "Small builder, eleven on the payroll. I know what a permit costs.",
  },
  mei: {
    name: "林美玲 Mei Lin",
    bought: "yearly",
    bio: "会计，两个孩子的妈妈。Accountant, mother of two.",
  },
  oskar: {
    name: "Oskar Vance",
    bought: "lifetime",
    bio: "Lower taxes, fewer plans. Usually outvoted, never offended.",
  },
  bridget: {
    name: "Bridget Tolan",
    bought: "yearly",
    bio: "Dairy farmer, upstream of all your good ideas.",
  },
  tomasz: {
    name: "Tomasz Wrona",
    bought: "yearly",
    bio: "Firefighter and union rep. Views my own, and strongly held.",
  },
  farah: {
    name: "Farah Siddiqui",
    bought: "yearly",
    bio: "Solicitor at the law centre. Mostly evictions.",
  },
  colm: {
    name: "Colm Devaney",
    bought: "yearly",
    bio: "Landlord of two flats, and the one who fixes the boilers.",
  },
  ruth: {
    name: "Ruth Adler",
    bought: "lifetime",
    bio: "84. I have seen this plan before, under another name.",
  },
  anil: {
    name: "Anil Thapa",
    bought: "yearly",
    bio: "Wheelchair user, software tester. I find the bugs in pavements too.",
  },
  greta: {
    name: "Greta Holm",
    bought: "yearly",
    bio: "Councillor for Eastbank, independent. Here to listen more than to post.",
  },
  samir: {
    name: "سمير حداد",
    bought: "yearly",
    bio: "طبيب أسنان وأب لثلاثة أطفال. أكتب بالعربية والإنجليزية.",
  },
  zoe: {
    name: "Zoë Pritchard",
    bio: "First-year student. I will be living with your decisions the longest.",
  },
  dmitri: { name: "Dmitri Volkov", bio: "Delivery driver. 140 stops a day, nowhere to stop." },
  leila: { name: "Leila Mansour", bio: "Interpreter at the clinic. العربية، français, English." },
  ben: {
    name: "Ben Achterberg",
    bio: "Reporter at the Wexmouth Courier, which is to say half its newsroom.",
  },
  carmen: {
    name: "Carmen Ibarra",
    locale: "es",
    bio: "Cuidadora a domicilio. Conozco todas las cuestas de este pueblo.",
  },
  wei: { name: "陈伟", bio: "在市场街开面馆。" },
  hattie: { name: "Hattie Blume", bio: "Allotment 23. Will trade courgettes for almost anything." },
  idris: { name: "Idris Cole", bio: "Youth worker. The kids are fine; the opening hours are not." },
  paolo: { name: "Paolo Ferrante", bio: "Café on the square. Six tables, eight in a good year." },
  sunniva: { name: "Sunniva Aas", bio: "Swims in the river all year, against advice." },
  joy: { name: "Joy Mwangi", bio: "Three children, no car, one very large pram." },
  marek: { name: "Marek Dvořák", bio: "" },
  odile: {
    name: "Odile Fournier",
    locale: "fr",
    bio: "Institutrice à la retraite. Je corrige encore les affiches de la mairie.",
  },
  tariq: { name: "Tariq Bell", bio: "Taxi driver. Every policy gets reviewed in my back seat." },
  fern: {
    name: "Fernanda Albuquerque de Vasconcelos",
    bio: "Architect. Fond of courtyards, suspicious of renderings.",
  },
  sam: { name: "🧑‍🌾 Sam", bio: "Saturday market, the stall with the ugly tomatoes." },
} satisfies Record<string, Person>;

export type Handle = keyof typeof residents;

/** The people of Wexmouth. The town, its people and all that they say are made up. */
export const people: Record<Handle, Person> = residents;

export const handles = Object.keys(people) as Handle[];
