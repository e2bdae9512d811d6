export const SMALL_TALK = `
# greeting | Good day! Come in. | sitDown callHello purpose
Jó napot kívánok! Fáradjon be! / Jó napot! Tessék bejönni! / Üdvözlöm! Jöjjön be, kérem!
> fáradjon be = please come in; bejönni = to come in; jöjjön be = come in
- Jó napot kívánok! | Good day!
+ Köszönöm, hogy fogad. | Thank you for seeing me.

# sitDown | Please take a seat.
Foglaljon helyet! / Kérem, üljön le! / Tessék helyet foglalni!
> helyet = a seat; üljön le = sit down
- Köszönöm. Ide ülhetek? | Thank you. May I sit here?
+ Letehetem ide a táskámat? | May I put my bag down here?

# howAreYou | How are you? | nervous
Hogy van? / Hogy érzi magát? / Hogy van ma, minden rendben?
> hogy van = how are you; érzi magát = you feel
- Köszönöm, jól vagyok. | I am well, thank you.
+ És Ön hogy van? | And how are you?

# purpose | What have you come about? | whyCitizen basis appointment plans
Milyen ügyben jött? / Miben segíthetek? / Mi járatban van nálunk?
> ügyben = on what business; segíthetek = can I help; mi járatban = what brings you
- Szeretném beadni a honosítási kérelmemet. | I would like to hand in my application for naturalisation.
+ Elhoztam a szükséges iratokat. | I have brought the necessary papers.

# appointment | Do you have an appointment?
Van időpontja? / Foglalt időpontot? / Előre bejelentkezett?
> időpont = appointment; bejelentkezett = you booked
~ Igen, tíz órára van időpontom. | Yes, I have an appointment for ten o'clock.
+ Az interneten foglaltam. | I booked it on the internet.

# journey | How did you get here today? | commute journeyTime
Mivel jött ma ide? / Hogyan jutott el hozzánk? / Autóval jött vagy tömegközlekedéssel?
> mivel = by what; jutott el = you got to; tömegközlekedéssel = by public transport
~ Vonattal jöttem. | I came by train.
+ Az állomástól gyalog jöttem. | I walked from the station.

# journeyTime | How long did the journey take?
Mennyi ideig tartott az út? / Hány órát utazott? / Mennyi idő alatt ért ide?
> mennyi ideig = for how long; hány órát = how many hours; mennyi idő alatt = in how much time
~ Körülbelül két órát utaztam. | I travelled for about two hours.
+ Korán indultam, mert nem akartam elkésni. | I left early, because I did not want to be late.

# findingUs | Did you find us easily? | beenHere
Könnyen idetalált? / Nem volt nehéz megtalálni az épületet? / Könnyen megtalált minket?
> idetalált = you found your way here; megtalál = find
~ Könnyen idetaláltam. | I found my way here easily.
+ Előre megnéztem a térképet. | I looked at the map beforehand.

# weather | What is the weather like today? | season
Milyen ma az idő? / Milyen idő van odakint? / Milyennek találja a mai időjárást?
> az idő = the weather; idő van = the weather is; időjárás = weather
~ Szép idő van, süt a nap. | The weather is fine, the sun is shining.
+ Egy kicsit fúj a szél, de nem esik az eső. | It is a little windy, but it is not raining.

# nervous | Are you nervous? | howAreYou
Izgul? / Ideges egy kicsit? / Ugye nem izgul nagyon?
> izgul = you are nervous; ideges = nervous
~ Egy kicsit izgulok. | I am a little nervous.
+ Ez a nap nagyon fontos nekem. | This day is very important to me.

# cameAlone | Did you come alone? | household
Egyedül jött? / Elkísérte valaki? / Jött Önnel valaki?
> egyedül = alone; elkísérte = came with you; Önnel = with you
~ Egyedül jöttem. | I came alone.
+ Senki sem ért rá, hogy elkísérjen. | Nobody had time to come with me.

# beenHere | Have you been to this office before? | visited lastVisit placesSeen
Járt már nálunk? / Először van itt? / Volt már korábban ebben a hivatalban?
> járt már = have you ever been; először = for the first time; korábban = before
~ Most vagyok itt először. | This is my first time here.
+ Eddig csak e-mailt írtam Önöknek. | So far I have only written you an email.

# breakfast | What did you have for breakfast?
Mit reggelizett ma? / Mit evett ma reggel? / Mi volt ma a reggelije?
> reggelizett = you had for breakfast; evett = you ate; reggelije = your breakfast
~ Vajas kenyeret ettem, és kávét ittam. | I ate bread and butter, and drank coffee.
+ Reggel általában nem eszem sokat. | I do not usually eat much in the morning.

# yesterday | What did you do yesterday?
Mit csinált tegnap? / Mivel töltötte a tegnapi napot? / Hogy telt a tegnapi napja?
> tegnap = yesterday; töltötte = you spent; telt = passed
~ Tegnap otthon voltam, és tanultam. | Yesterday I was at home and studied.
+ Este korán lefeküdtem. | In the evening I went to bed early.

# laterToday | What are you doing later today? | plans purpose
Mit csinál ma délután? / Mi a programja a nap hátralévő részében? / Hová megy innen?
> délután = in the afternoon; programja = your plans; hová = where to
~ Sétálok egyet a városban, aztán hazamegyek. | I will take a walk in town, and then go home.
+ Este felhívom a barátaimat. | In the evening I will ring my friends.

# drink | Would you like a glass of water?
Kér egy pohár vizet? / Megkínálhatom egy pohár vízzel? / Szeretne inni valamit?
> kér = would you like; megkínálhatom = may I offer you; inni = to drink
- Köszönöm, egy pohár vizet kérek. | Thank you, I would like a glass of water.
+ Nagyon kedves Öntől. | That is very kind of you.
`;

// Words in braces come from the clock.
export const DATE_AND_TIME = `
# todaysDate | What is the date today? | weekday month year
Hányadika van ma? / Mi a mai dátum? / Meg tudná mondani, hányadikát írunk?
> hányadik = which day of the month; dátum = date
- Ma {day} van. | Today is {day}.
+ A teljes dátum {date} | The full date is {date}.

# weekday | What day of the week is it? | todaysDate tomorrow dayBefore
Milyen nap van ma? / A hét melyik napja van ma? / Meg tudná mondani, milyen nap van?
> milyen nap = what day; a hét = the week
- Ma {weekday} van. | Today is {weekday}.
+ Holnap {tomorrow} lesz. | Tomorrow will be {tomorrow}.

# tomorrow | What day will it be tomorrow?
Milyen nap lesz holnap? / Holnap a hét melyik napja lesz? / Milyen nap következik a mai után?
> holnap = tomorrow; következik = comes next
- Holnap {tomorrow} lesz. | Tomorrow will be {tomorrow}.
+ A holnapi dátum {nextDate} | Tomorrow's date is {nextDate}.

# dayBefore | What day was it yesterday?
Milyen nap volt tegnap? / Tegnap a hét melyik napja volt? / Emlékszik, milyen nap volt tegnap?
> tegnap = yesterday; volt = was
- Tegnap {yesterday} volt. | Yesterday was {yesterday}.
+ Ma {weekday} van. | Today is {weekday}.

# month | What month is it? | todaysDate
Milyen hónap van most? / Melyik hónapban vagyunk? / Melyik hónapban járunk?
> hónap = month
- Most {month} van. | It is {month} now.
+ Ma {day} van. | Today is {day}.

# year | What year is it?
Milyen évet írunk? / Melyik évben vagyunk? / Melyik évben járunk most?
> évet írunk = the year is; évben = in which year
- Most {year} van. | It is {year} now.
+ Tavaly {lastYear} volt. | Last year was {lastYear}.

# season | What season is it in Hungary now? | month
Milyen évszak van most Magyarországon? / Melyik évszakban járunk Magyarországon? / Tudja, milyen évszak van most Budapesten?
> évszak = season
- Magyarországon most {season} van. | It is {season} in Hungary now.
+ A négy évszak a tavasz, a nyár, az ősz és a tél. | The four seasons are spring, summer, autumn and winter.

# time | What time is it?
Hány óra van? / Mennyi az idő? / Meg tudná mondani a pontos időt?
> hány óra = what time; mennyi az idő = what is the time; pontos időt = the exact time
- Körülbelül {roughTime} van. | It is about {roughTime}.
+ Az órám szerint {time} van. | By my watch it is {time}.
`;
