const words = (text) => text.split(/\s+/)

/** Surnames are a stem and an ending, so that they sound right and are nobody's in particular. */
const ORIGINS = [
  {
    share: 11,
    given: words(`Aiden Beau Blake Brady Brock Caleb Carter Chase Cole Colton Dawson Drew Easton
      Evan Garrett Grant Hayden Hudson J.D. Jace Jonah Keegan Landon Liam Logan Mason Miles Nolan
      Owen Parker Quinn Reid Riley Sawyer Spencer T.K. Tanner Travis Wade Wyatt`),
    stems: words(`Ash Black Brad Brook Cald Carring Chad Cran Dal Dun Elder Fair Fen Gar Hal Hart
      Haw Hol Kings Lang Lock Mar Mel North Oak Pem Pres Rad Red Ros Rush Shel Stan Thorn Wake
      Wel West Whit Wood Yard`),
    endings: words('bury by croft dale field ford ham ley more ridge stead ton well wick worth'),
  },
  {
    share: 2,
    given: words('Aidan Callum Connor Declan Finn Kieran Rory Ronan Sean Shane'),
    stems: words("Mc Mac O'"),
    endings: words(`Ardle Bride Carron Clary Corry Dade Evoy Garry Glynn Hale Keever Lain Manus
      Nally Quade Rourke Shay Teague Vey`),
  },
  {
    share: 2,
    given: words('Alexis Benoît Émile Étienne Félix Jean-Luc Loïc Marc-Olivier Mathis Rémi Xavier'),
    stems: words('Beau Belle Champ Cour Des La Mont Roche'),
    endings: words('bois brière chêne fleury forêt lac marais pré rivière val'),
  },
  {
    share: 3,
    given: words('Albin Anton Axel Björn Elias Filip Gustav Hampus Isak Linus Måns Nils Oskar'),
    stems: words('Alm Björk Dahl Ek Falk Gran Hag Hed Löv Nord Sand Sjö Sten Wall Öst'),
    endings: words('blad dahl gren holm kvist lund mark stedt ström vall'),
  },
  {
    share: 2,
    given: words('Aleksi Eetu Henri Joonas Juho Kasper Lauri Miro Otto Santeri Topi Väinö'),
    stems: words('Haapa Hauta Järvi Kivi Koivu Lehti Mäki Niemi Ranta Salo Vuori'),
    endings: words('koski la lahti maa mäki nen salmi vaara'),
  },
  {
    share: 2,
    given: words('Andrei Artem Daniil Fyodor Gleb Ilya Kirill Matvei Nikita Pavel Timur Yegor'),
    stems: words('Bel Dubr Gord Kalin Lebed Moroz Rud Serebr Tikh Vetr Yermol Zhur'),
    endings: words('akov anov enko ichev in ovsky yakov'),
  },
  {
    share: 1,
    given: words('Adam Dominik Jakub Jiří Lukáš Matěj Ondřej Radek Šimon Tomáš Vojtěch'),
    stems: words('Bart Dol Hol Jel Kř Mal Rez Šim Vond Zem'),
    endings: words('áček ánek eček íček ovský uška'),
  },
]

const DOUBLE_BARRELLED = 0.03

/** Returns a function that makes up a name, and never repeats a surname. */
export function createNamer(random) {
  const taken = new Set()

  return function nextName() {
    const { given, stems, endings } = random.weighted(ORIGINS, (origin) => origin.share)
    const surname = () => random.pick(stems) + random.pick(endings)
    const lastName = random.chance(DOUBLE_BARRELLED) ? `${surname()}-${surname()}` : surname()
    if (taken.has(lastName)) return nextName()
    taken.add(lastName)
    return { firstName: random.pick(given), lastName }
  }
}
