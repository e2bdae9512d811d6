export const NUMBER_PAGES = [
  {
    id: 'numbers',
    title: 'Numbers',
    summary: '*egy* · *kettő* · *három*',
    body: `
A noun after a number is **singular**, and so is its verb. Before a noun, *kettő* is shortened to *két*.

{{numbers cardinal ordinal: 1, 2, 3, 4, 5, 6, 7, 8, 9, 10}}

After ten and twenty, the units follow *tizen-* and *huszon-*. After the other tens they are simply added.

{{numbers cardinal: 11, 12, 20, 21, 30, 31, 40, 50, 60, 70, 80, 90, 100, 1000}}

A number is one word up to two thousand. Above that, a hyphen follows the thousands: *kétezer-huszonöt*.

Ask *hány?* for things that are counted, and *mennyi?* for an amount.`,
    examples: [
      ['Két gyerekem van.', 'I have two children.'],
      ['Hány éves?', 'How old are you?'],
      ['Negyvenöt éves vagyok.', 'I am forty-five years old.'],
      ['Ezerötszáz forintba kerül.', 'It costs one thousand five hundred forints.'],
    ],
    mistake: 'Using the plural after a number. Say *három alma*, not ~~három almák~~.',
    earTopicId: 'hear-numbers',
  },
  {
    id: 'clock',
    title: 'The clock and the week',
    summary: '*fél három* · *ötkor* · *hétfőn*',
    body: `
Quarters and halves look **ahead** to the next hour: *fél három* is half way to three. “At” is *-kor*, which has one shape only.

{{times: 2:00, 2:15, 2:30, 2:45}}

Timetables use 24 hours: *tizennégy óra harminc perc*. In conversation, add *reggel*, *délelőtt*, *délután* or *este*. “At noon” is *délben*.

## Days

A day takes the ending for “on”, except Sunday, which takes none: *vasárnap*.

{{words superessive: hétfő, kedd, szerda, csütörtök, péntek, szombat}}`,
    examples: [
      ['Hány óra van?', 'What time is it?'],
      ['Negyed kilenc van.', 'It is a quarter past eight.'],
      ['Hánykor indul a vonat?', 'What time does the train leave?'],
      ['Kedden fél tízkor találkozunk.', 'We are meeting on Tuesday at half past nine.'],
    ],
    mistake: 'Taking *fél nyolc* for half past eight. It is 7:30, and you would be an hour late.',
    earTopicId: 'hear-times',
  },
  {
    id: 'dates',
    title: 'Dates',
    summary: '*március tizenötödikén*',
    body: `
A date goes from large to small: **year, month, day**. The year is read as a plain number, and months have no capital letter.

The day is its ordinal with the ending for “its”: *március tizenötödike* is “March’s fifteenth”. For “on”, lengthen the last vowel and add *-n*. The first is irregular.

{{numbers day onDay: 1, 2, 3, 4, 5, 10, 15, 20, 23, 31}}

A month or a year alone takes *-ban/-ben*: *májusban*, *1956-ban*, *1921-ben*. After digits, the ending follows the sound of the last word.

The months are *január*, *február*, *március*, *április*, *május*, *június*, *július*, *augusztus*, *szeptember*, *október*, *november* and *december*.`,
    examples: [
      ['Hányadika van ma?', 'What is the date today?'],
      ['Ma május elseje van.', 'Today is the first of May.'],
      ['1985. június 3-án születtem.', 'I was born on 3 June 1985.'],
      ['Augusztus huszadika nemzeti ünnep.', 'The twentieth of August is a national holiday.'],
    ],
    mistake:
      'Leaving out the ending for “its”. “On 5 May” is *május ötödikén*, not ~~május ötödiken~~.',
    earTopicId: 'hear-dates',
  },
  {
    id: 'time-expressions',
    title: 'How long, how often',
    summary: '*két éve* · *egy hét múlva*',
    body: `
What began in the past and still goes on is in the **present** tense.

| meaning | example |
| --- | --- |
| for, up to now | *két éve*, *két év óta* |
| since | *hétfő óta* |
| ago | *két évvel ezelőtt* |
| for, from start to end | *két évig* |
| for, as planned | *két évre* |
| within | *két év alatt* |
| in, from now | *két év múlva* |
| from … to | *hétfőtől péntekig* |

With a past verb, *két éve* means “two years ago”.

## When and how often

Weeks take “on” and months take “in”: *a múlt héten*, *a jövő hónapban*. The seasons are *tavasszal*, *nyáron*, *ősszel* and *télen*.

“Every” is *-nta/-nte* or *-nként*: *naponta*, *hetente*, *havonta*, *évente*, *óránként*.`,
    examples: [
      ['Mióta tanul magyarul?', 'How long have you been learning Hungarian?'],
      ['Három éve tanulok.', 'I have been learning for three years.'],
      ['Egy hét múlva utazunk.', 'We are travelling in a week.'],
      ['Hetente kétszer úszom.', 'I swim twice a week.'],
    ],
    mistake:
      'Using the past for “have lived”. If you still live here, say *Két éve lakom itt*, not ~~Két éve laktam itt~~.',
  },
];
