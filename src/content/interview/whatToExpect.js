export const UNCHECKED =
  'No native speaker has checked these sentences. If you know one, ask them to.';

export const PLAIN_STATEMENTS = [
  'There is no official list of questions. Ours are the kind that applicants report.',
  'Practice differs between offices, and between officials.',
  UNCHECKED,
];

export const WHAT_TO_EXPECT = `
## The conversation

For simplified naturalisation there is no written test. You hand in the application yourself, and the official talks with you in Hungarian to see that you understand and can answer, unaided. Short sentences are enough.

- The official calls you *Ön*, whose verbs look like “he” or “she”. *Hol lakik?* is “Where do **you** live?”, and *az édesanyja* is “**your** mother”.
- It starts from your form and your CV, which is written by hand, sometimes on the spot.
- It ranges over your family, your Hungarian ancestor or spouse, your home, work and free time, and why you are applying. Expect small talk, and perhaps a few basics about Hungary.
- An answer learnt by heart fails when the question comes in other words. Understanding matters more than polish.
- Dates, years and the endings of place names are what people get wrong: *1921-ben*, *Kassán*, *Debrecenben*.
- An official may telephone later, to hear you speak again.

## When you are stuck

Asking is part of speaking the language.

| Say | Meaning |
| --- | --- |
| *Megismételné?* | Would you repeat it? |
| *Kérem, beszéljen lassabban!* | Please speak more slowly. |
| *Mit jelent ez a szó?* | What does this word mean? |
| *Egy pillanat!* | One moment. |
| *Bocsánat, rosszul mondtam.* | Sorry, I said it wrong. |

## Words on the form

The family name comes first, and a date runs from the year to the day. Forms change, so yours may word a field differently.

| Field | Meaning |
| --- | --- |
| *honosítási kérelem* | application for naturalisation |
| *kérelmező* | applicant |
| *családi név* | family name |
| *utónév* | given name |
| *születési név* | name at birth |
| *házassági név* | married name |
| *születési hely* | place of birth |
| *születési idő* | date of birth |
| *anyja születési neve* | mother’s name at birth |
| *neme: férfi, nő* | sex: male, female |
| *állampolgárság* | citizenship |
| *családi állapot* | marital status |
| *nőtlen, hajadon* | unmarried man, unmarried woman |
| *házas, elvált, özvegy* | married, divorced, widowed |
| *házasságkötés helye és ideje* | place and date of marriage |
| *házastárs* | spouse |
| *kiskorú gyermek* | child under age |
| *felmenő* | ancestor |
| *lakóhely* | place of residence |
| *értesítési cím* | address for letters |
| *irányítószám* | postcode |
| *névmódosítás* | change of name |
| *eskü, fogadalom* | oath, pledge |
| *melléklet* | enclosure |
| *önéletrajz* | CV |
| *anyakönyvi kivonat* | birth, marriage or death certificate |
| *kelt* | dated: the place and the day |
| *aláírás* | signature |

## What this does not cover

The constitutional exam of ordinary naturalisation and the cultural exam for residence are separate tests. For papers, fees and appointments, ask your consulate or office.
`;
