export default [
  {
    id: 'at-the-doctor',
    level: 'A2',
    title: 'Az orvosnál',
    english: "At the doctor's",
    body: `
Gábor három napja rosszul érzi magát, ezért ma nem ment be dolgozni. | Gábor has been feeling ill for three days, so he did not go in to work today.
Reggel felhívta a rendelőt, és tizenegy órára kapott időpontot. | In the morning he rang the surgery, and got an appointment for eleven o'clock.

– Jó napot kívánok, foglaljon helyet! | Good morning, take a seat.
Mi a panasza? | What is the trouble?

– Fáj a torkom, és éjjel sokat köhögök. | My throat hurts, and I cough a lot at night.

– Láza is van? | Do you have a temperature too?

– Tegnap este volt, de ma már nincs. | I had one last night, but not today.

– Nyissa ki a száját, kérem{interjection}! | Open your mouth, please.
Igen, elég piros a torka. | Yes, your throat is rather red.
Felírok egy gyógyszert, ezt naponta kétszer vegye be, mindig evés után. | I will prescribe a medicine; take it twice a day, always after food.
Igyon sok teát, és maradjon otthon péntekig! | Drink plenty of tea, and stay at home until Friday.

– Szombaton lesz az öcsém esküvője. | My younger brother's wedding is on Saturday.
Elmehetek? | May I go?

– Ha addigra jobban lesz, igen, de ne énekeljen sokat! | If you are better by then, yes, but do not sing much!`,
    questions: `
When did Gábor have a temperature? | Last night | This morning | Three days ago | Last week
How must he take the medicine? | Twice a day, after food | Twice a day, before food | Once a day, after food | Once a day, before food
What is happening on Saturday? | A wedding | A concert | An exam | A match`,
  },
  {
    id: 'appointment',
    level: 'A2',
    title: 'Időpontot kérek',
    english: 'Asking for an appointment',
    body: `
– Jó napot kívánok, itt a magyar konzulátus. | Good morning, this is the Hungarian consulate.
Miben segíthetek? | How can I help?

– Jó napot kívánok, Molnár Dániel vagyok. | Good morning, this is Dániel Molnár.
Időpontot szeretnék kérni, mert be akarom adni a honosítási kérelmemet. | I would like an appointment, because I want to hand in my application for naturalisation.

– Jövő kedden kilenc órakor megfelel? | Would next Tuesday at nine suit you?

– Sajnos kedden egész nap dolgozom. | I am afraid I work all day on Tuesday.
Van szabad időpont egy másik napon? | Is there a free appointment on another day?

– Csütörtökön fél háromkor tudjuk fogadni. | We can see you on Thursday at half past two.

– Elnézést, nem értettem jól. | Sorry, I did not quite understand.
Meg tudná ismételni egy kicsit lassabban? | Could you repeat it a little more slowly?

– Természetesen: csütörtökön, fél háromkor. | Of course: on Thursday, at half past two.
Minden irata megvan? | Do you have all your documents?

– Az útlevelem és a fordítások megvannak, de fényképem még nincs. | I have my passport and the translations, but no photograph yet.

– Azt is hozza magával, kérem{interjection}! | Bring that with you too, please.
A bejárat most az udvar felől van, mert festik az épületet. | The entrance is from the courtyard at present, because the building is being painted.

– Köszönöm szépen, viszonthallásra! | Thank you very much, goodbye!`,
    questions: `
When is Dániel's appointment? | Thursday at 2.30 | Thursday at 3.30 | Tuesday at 2.30 | Tuesday at 3.30
What does he still lack? | A photograph | A passport | A translation | A signature
Why has the entrance moved? | The building is being painted | The street is being dug up | The stairs are being mended | The lock is being changed`,
  },
  {
    id: 'form',
    level: 'A2',
    title: 'Adatlap',
    english: 'A form',
    body: `
Kérjük, az adatlapot nyomtatott{adjective} nagybetűkkel, kék tollal töltse ki! | Please fill in the form in block capitals, with a blue pen.

Családi név: Varga | Surname: Varga

Utónév: Katalin | Given name: Katalin

Születési név: Takács Katalin | Name at birth: Katalin Takács

Születési hely és idő: Cleveland, 1984. május 12. | Place and date of birth: Cleveland, 12 May 1984

Anyja születési neve: Balogh Erzsébet | Mother's name at birth: Erzsébet Balogh

Állampolgársága: amerikai | Citizenship: American

Családi állapota: özvegy | Marital status: widowed

Foglalkozása: könyvelő | Occupation: accountant

Gyermekeinek száma: kettő | Number of children: two

Lakóhelye: Chicago, Egyesült Államok | Place of residence: Chicago, United States

Ha a postai címe nem azonos a lakóhelyével, írja a lap másik oldalára! | If your postal address is not the same as your residence, write it on the other side of the sheet.
Az adatlapot ne írja alá otthon, csak az ügyintéző előtt! | Do not sign the form at home, only in front of the official.

Kijelentem, hogy a fenti adatok a valóságnak megfelelnek. | I declare that the above details are true.

Kelt{adjective}: Chicago, 2024. október 3. | Dated: Chicago, 3 October 2024`,
    questions: `
What was Katalin's surname at birth? | Takács | Varga | Balogh | Molnár
What is her marital status? | Widowed | Married | Divorced | Single
What goes on the other side of the sheet? | A postal address | The children's names | A telephone number | The father's details`,
  },
  {
    id: 'grandmothers-kitchen',
    level: 'A2',
    title: 'Nagymama konyhája',
    english: "Grandmother's kitchen",
    body: `
Gyerekkoromban minden vasárnap a nagymamámnál ebédeltünk. | When I was a child we had lunch at my grandmother's every Sunday.
Ő már negyven éve Ausztráliában élt, de mindig magyar ételeket főzött. | She had been living in Australia for forty years, but always cooked Hungarian dishes.
Először húslevest ettünk, utána{adverb} paprikás csirkét. | First we ate meat soup, and then paprika chicken.
A paprikát a húga küldte neki Szegedről, minden évben kétszer. | Her younger sister sent her the paprika from Szeged, twice every year.

A konyhában csak magyarul volt szabad beszélni. | In the kitchen only Hungarian was allowed.
Így tanultam meg az első szavakat: só, liszt, tojás, kanál. | That is how I learnt my first words: salt, flour, egg, spoon.
Az én feladatom az volt, hogy megterítsem az asztalt. | My job was to lay the table.

A nagymamám soha nem használt szakácskönyvet. | My grandmother never used a cookery book.
Amikor meghalt, azt hittük, hogy a receptjei elvesztek{elvész,past}. | When she died, we thought that her recipes were lost.
Tavaly azonban találtunk egy kis füzetet a varrógép fiókjában. | Last year, however, we found a small notebook in the drawer of the sewing machine.
Most ebből főzök a saját gyerekeimnek. | Now I cook from it for my own children.`,
    questions: `
Who sent the paprika? | Her sister | Her cousin | Her mother | Her friend
What was the writer's job? | Laying the table | Washing the dishes | Peeling the potatoes | Stirring the soup
Where was the notebook found? | In a sewing machine | In a winter coat | In a suitcase | In a kitchen cupboard`,
  },
  {
    id: 'letter-from-a-cousin',
    level: 'A2',
    title: 'Levél az unokatestvéremtől',
    english: 'A letter from my cousin',
    body: `
Kedves Márk! | Dear Márk,

Nagyon örültem a levelednek, és annak is, hogy már ilyen jól írsz magyarul. | I was very glad of your letter, and also that you already write Hungarian so well.
Ne haragudj, hogy csak most válaszolok, de áprilisban elköltöztünk, és rengeteg dolgunk volt. | Forgive me for replying only now, but we moved house in April and had a great deal to do.
Az új házunk kisebb, mint a régi, viszont nagy kertje van. | Our new house is smaller than the old one, but it has a big garden.

Azt írtad, hogy júliusban Magyarországra jössz. | You wrote that you are coming to Hungary in July.
Ne foglalj szállodát, nálunk is van hely! | Do not book a hotel; we have room.
Én sajnos aznap dolgozom, de a fiam ki fog menni eléd a repülőtérre. | I am afraid I am working that day, but my son will go to meet you at the airport.
Szeretném megmutatni neked a falut, ahol a nagyapáink születtek. | I would like to show you the village where our grandfathers were born.
A házuk már nem áll, de az iskola még megvan. | Their house is no longer standing, but the school is still there.

Ajándékot ne hozz, csak régi fényképeket a családról! | Do not bring a present, only old photographs of the family.
Írd meg, mikor érkezel! | Write and tell me when you arrive.

Szeretettel ölel: Eszter | With love, Eszter`,
    questions: `
Why is Eszter's reply late? | She moved house | She was ill | She was abroad | She changed jobs
Who will meet Márk at the airport? | Her son | Her husband | Her daughter | Her father
What does she ask him to bring? | Photographs | Letters | Chocolate | Documents`,
  },
];
