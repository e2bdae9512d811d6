export const WORK = `
# education | What is your highest qualification? | school graduated studies
Mi a legmagasabb iskolai végzettsége? / Milyen iskolát végzett? / Milyen végzettsége van?
> végzettség = qualification; végzett = you completed

# schoolPlace | Where did you study? | education studies
Hol tanult? / Hol járt iskolába? / Hol végezte a tanulmányait?
> hol = where; járt iskolába = you went to school; tanulmányait = your studies

# schoolSubject | What did you study? | education studies
Mit tanult? / Milyen szakon végzett? / Milyen területen szerzett képesítést?
> mit tanult = what did you study; szak = subject; képesítés = qualification

# graduated | When did you finish your studies?
Mikor fejezte be a tanulmányait? / Melyik évben végzett? / Mikor szerezte meg a végzettségét?
> fejezte be = you finished; végzett = you graduated; szerezte meg = you obtained

# job | What do you do for a living? | work studies retiredSince pastJob
Mi a foglalkozása? / Mivel foglalkozik? / Mit dolgozik? / Mi a munkája?
> foglalkozik = does for a living; foglalkozása = occupation; dolgozik = you work; munkája = your job

# workplace | Where do you work? | job
Hol dolgozik? / Mi a munkahelye? / Milyen helyen dolgozik jelenleg?
> dolgozik = you work; munkahely = workplace

# workSince | How long have you had your present job?
Mióta dolgozik a mostani helyén? / Hány éve van a mostani munkahelyén? / Mikor kezdett a jelenlegi munkahelyén dolgozni?
> mióta = since when; hány éve = for how many years; kezdett = you began

# workLikes | Do you like your work?
Szereti a munkáját? / Mi tetszik Önnek a munkájában? / Elégedett a munkájával?
> szereti = you like; tetszik = pleases; elégedett = satisfied

# commute | How do you get to work? | journey
Mivel jár dolgozni? / Hogyan jut el a munkahelyére? / Hogyan jár munkába?
> mivel jár = by what do you go; jut el = you get to; munkába = to work

# studies | What are you studying, and where? | job school hungarian
Mit és hol tanul most? / Milyen tanulmányokat folytat? / Hová jár, és mit tanul?
> tanul = study; folytat = you pursue

# retiredSince | When did you retire?
Mikor ment nyugdíjba? / Mióta nyugdíjas? / Hány éve van nyugdíjban?
> nyugdíj = pension, retirement

# pastJob | What work did you do before?
Mit dolgozott korábban? / Mi volt régebben a foglalkozása? / Mivel foglalkozott azelőtt?
> korábban = earlier; régebben = formerly; azelőtt = before
`;

export const LANGUAGE = `
# hungarianSince | How long have you been learning Hungarian? | nativeLanguage
Mióta tanul magyarul? / Mikor kezdett magyarul tanulni? / Hány éve foglalkozik a magyar nyelvvel?
> mióta = since when; kezdett = you began; hány éve = for how many years

# hungarianHow | How are you learning Hungarian? | hungarian nativeLanguage homeLanguage
Hogyan tanul magyarul? / Honnan tud magyarul? / Tanárral tanul, vagy egyedül?
> hogyan = how; honnan tud = how come you know; tanárral = with a teacher

# hungarianOften | How often do you practise? | sport
Milyen gyakran gyakorolja a magyart? / Hetente hányszor tanul magyarul? / Mindennap foglalkozik a nyelvvel?
> milyen gyakran = how often; hányszor = how many times; mindennap = every day

# hungarianHard | What do you find hardest in Hungarian?
Mi a legnehezebb a magyar nyelvben? / Mit talál nehéznek a magyarban? / Mi okozza a legtöbb gondot a nyelvtanulásban?
> legnehezebb = hardest; nehéznek = hard; gondot = trouble

# hungarianWith | Who do you speak Hungarian with? | homeLanguage hungarianHow partnerHungarian childHungarian childrenHungarian ancestorLanguage
Kivel szokott magyarul beszélni? / Van kivel gyakorolnia a nyelvet? / Kivel tud magyarul beszélgetni?
> kivel = with whom; szokott = you usually

# languages | What languages do you speak? | nativeLanguage homeLanguage
Milyen nyelveken beszél? / Hány nyelvet tud? / Beszél más nyelven is?
> nyelv = language
`;

export const FREE_TIME = `
# hobbies | What do you do in your free time? | weekend sport traditions
Mit csinál a szabadidejében? / Mi a hobbija? / Mivel szokott kikapcsolódni?
> szabadidejében = in your free time; hobbija = your hobby; kikapcsolódni = to unwind

# weekend | What do you usually do at the weekend? | hobbies sport hungarianOften traditions
Mit szokott csinálni hétvégén? / Hogyan tölti a hétvégéit? / Mivel telik a szombatja és a vasárnapja?
> hétvégén = at the weekend; hétvégéit = your weekends; szombat = Saturday

# sport | Do you do any sport? | hobbies weekend
Sportol valamit? / Szokott mozogni? / Milyen sportot űz?
> sport = sport; mozogni = to take exercise

# pets | Do you have a pet?
Van háziállata? / Tart otthon valamilyen állatot? / Van kutyája vagy macskája?
> állat = animal; kutyája = your dog

# favouriteFood | What is your favourite Hungarian dish? | dishes
Mi a kedvenc magyar étele? / Melyik magyar ételt szereti a legjobban? / Mit eszik legszívesebben a magyar konyhából?
> étel = dish; legszívesebben = most gladly; konyhából = from the cooking

# dailyRoutine | What is an ordinary day of yours like? | *
Hogyan telik egy átlagos napja? / Meséljen a napirendjéről! / Mit csinál egy hétköznap reggeltől estig?
> átlagos = ordinary; napirend = daily routine; hétköznap = weekday
`;
