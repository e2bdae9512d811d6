export default `
elvált|adj|divorced||Elvált vagyok, egyedül nevelem a fiamat.|I am divorced and am raising my son alone.
meztelen|adj|naked
vadászik|v|to hunt
mexikói|adj|Mexican
kétezer|num|two thousand
elme|n|mind
ötszáz|num|five hundred
függetlenség|n|independence
megjelöl|v|to mark; to indicate
eltér|v|to differ; to deviate
zavar|n|confusion; disturbance; embarrassment
bankszámla|n|bank account
csuk|v|to close; to shut
sehova|adv|to nowhere
reklám|n|advertisement
tisztán|adv|clearly; cleanly
fellebbezés|n|appeal (against a decision)
bagoly|n|owl
kút|n|well (for water)
csalás|n|fraud; cheating
dió|n|walnut
gimnázium|n|grammar school||A gimnáziumban németet tanultam.|I studied German at grammar school.
holnapután|adv|the day after tomorrow||Holnapután lesz a vizsgám.|My exam is the day after tomorrow.
barom|n|idiot; brute (coarse)
nyaralás|n|summer holiday||Milyen volt a nyaralás?|How was the holiday?
vágy|n|desire
áld|v|to bless
ken|v|to spread; to smear
havazik|v|to snow||Reggel óta havazik.|It's been snowing since the morning.
akkumulátor|n|rechargeable battery
mutogat|v|to point; to gesture; to show off||Nem illik ujjal mutogatni.|It's rude to point.
hogyha|conj|if
citrom|n|lemon
álmos|adj|sleepy||Ebéd után álmos vagyok.|I am sleepy after lunch.
mindenképpen|adv|by all means; in any case
festmény|n|painting
jelenlét|n|presence
felolvas|v|to read aloud||Olvassa fel az első mondatot!|Read the first sentence aloud.
szalonna|n|bacon; bacon fat
egyedülálló|adj|single; unique
bors|n|pepper (the spice)
megválaszt|v|to elect
előír|v|to prescribe; to stipulate
beköltözik|v|to move in||Beköltöztünk az új házba.|We've moved into the new house.
nyugdíjas|n|pensioner||Öt éve vagyok nyugdíjas.|I have been a pensioner for five years.
temetés|n|funeral
vad|adj|wild
ahová|adv|to where (relative)
tizenöt|num|fifteen
sonka|n|ham||Húsvétkor sonkát főzünk.|We cook ham at Easter.
forgat|v|to turn; to shoot (a film)
megszervez|v|to organise; to set up||Ki szervezi meg az utat?|Who will organise the trip?
hirdet|v|to advertise; to proclaim
fejleszt|v|to develop (something); to improve||Szeretném fejleszteni a nyelvtudásomat.|I'd like to improve my language skills.
öv|n|belt
baromság|n|nonsense (coarse)
tartóztat|v|to detain; to keep from leaving
vetkőzik|v|to undress||A kisfiú már egyedül vetkőzik.|The little boy already undresses by himself.
beugrik|v|to jump in; to drop by
semmiség|n|trifle
répa|n|carrot; root vegetable
jelenet|n|scene
erkély|n|balcony||Az erkélyen kávézunk.|We have coffee on the balcony.
tűzijáték|n|fireworks
elpusztít|v|to destroy
fodrász|n|hairdresser
folytatódik|v|to continue; to go on
örökké|adv|forever; constantly
vészhelyzet|n|emergency
húsvét|n|Easter||Húsvétkor tojást festünk.|We paint eggs at Easter.
elbúcsúzik|v|to say goodbye; to take one's leave||Elbúcsúztam a barátaimtól.|I said goodbye to my friends.
elővesz|v|to take out; to produce (from a bag)||Elővettem az útlevelemet.|I took out my passport.
fogadalom|n|pledge; vow||Eskü helyett fogadalmat is lehet tenni.|One may make a pledge instead of an oath.
birka|n|sheep
varr|v|to sew||Ezt a ruhát anyám varrta.|My mother sewed this dress.
meredek|adj|steep
önnel|pron|[formal] with you
törülköző|n|towel||Hol találok törülközőt?|Where can I find a towel?
hivatalosan|adv|officially
virágzik|v|to bloom; to flourish||Májusban virágzik az akác.|The acacia blooms in May.
írás|n|writing
bizonyítvány|n|school report; certificate||Megvan a nagyapám iskolai bizonyítványa.|I have my grandfather's school report.
megfázik|v|to catch a cold||Öltözz melegen, különben megfázol!|Dress warmly or you'll catch a cold.
időközben|adv|in the meantime
művelet|n|operation (in maths or the army)
ront|v|to make worse; to spoil
jelen|n|the present
évszak|n|season||Melyik a kedvenc évszakod?|Which is your favourite season?
feltétlenül|adv|definitely; without fail
búcsú|n|farewell; parish fair
fellebbez|v|to appeal (against a decision)
gázolaj|n|diesel
törvényhozás|n|legislation; legislature
uniós|adj|of the European Union
megbetegszik|v|to fall ill||A tanárunk megbetegedett.|Our teacher has fallen ill.
mostohaapa|n|stepfather
miattam|pron|because of me
farok|n|tail
rávesz|v|to talk (someone) into
vezér|n|leader; chieftain; queen (in chess)
kölcsönad|v|to lend||Kölcsönadnád a tolladat?|Would you lend me your pen?
rendelő|n|doctor's surgery
sajnálatos|adj|regrettable
befagy|v|to freeze over
gyáva|adj|cowardly
ahelyett|conj|instead (ahelyett, hogy: instead of doing)
alelnök|n|vice-president
naná|part|you bet; [informal] of course
kételkedik|v|to doubt
bokor|n|bush
íme|interj|here is; behold
dől|v|to lean; to topple
csók|n|kiss
móka|n|fun
olvad|v|to melt; to thaw||Már olvad a hó.|The snow is already melting.
könyvelő|n|accountant
származású|adj|of … origin||A feleségem magyar származású.|My wife is of Hungarian origin.
előad|v|to perform; to lecture||A kórus három dalt adott elő.|The choir performed three songs.
tipikus|adj|typical
szabadidő|n|free time||Mit csinál a szabadidejében?|What do you do in your free time?
elhunyt|adj|deceased
eltesz|v|to put away; to preserve (food)||Tedd el a telefonodat!|Put your phone away.
páciens|n|patient
ige|n|verb||Hogyan ragozzuk ezt az igét?|How do we conjugate this verb?
jelmez|n|costume
szív|v|to suck; to smoke; to breathe in
korai|adj|early
szórakozás|n|entertainment; fun
újév|n|New Year
műhely|n|workshop
unokaöcs|n|nephew; younger male cousin
postás|n|postman
tök|adv|[informal] totally
tanfolyam|n|course||Beiratkoztam egy tanfolyamra.|I have enrolled on a course.
pályaudvar|n|main railway station||A vonat a Keleti pályaudvarról indul.|The train leaves from Keleti station.
pályázik|v|to apply (for a job or grant)||Egy tanári állásra pályázom.|I'm applying for a teaching post.
kocka|n|cube; dice
előle|pron|away from him, her or it
sál|n|scarf
megüt|v|to hit; to bump
savanyú|adj|sour||A citrom savanyú.|Lemons are sour.
évad|n|season (of a series or theatre)
százezer|num|a hundred thousand
kimos|v|to wash (clothes)||Kimostam az ingeket.|I've washed the shirts.
megálló|n|stop (bus, tram)||Még két megálló van hátra.|There are two more stops to go.
nyolcvan|num|eighty
érettségi|n|school-leaving exam
béna|adj|lame; [informal] clumsy; paralysed
megfogalmaz|v|to put into words
ró|v|to carve; to impose
aktív|adj|active
eper|n|strawberry
gyilkos|n|murderer
diplomáciai|adj|diplomatic
felfelé|adv|upwards
pusztít|v|to devastate; to ravage
fotózik|v|to take photos||A múzeumban nem szabad fotózni.|You may not take photos in the museum.
illegális|adj|illegal
amin|pron|on which; at which
fűtés|n|heating||Bekapcsoltam a fűtést.|I have turned on the heating.
kakas|n|cockerel
szőlő|n|grape; vineyard||Megérett a szőlő.|The grapes are ripe.
tanító|n|primary school teacher
katonai|adj|military
divatos|adj|fashionable
százados|n|captain (in the army)
ceruza|n|pencil||Ceruzával rajzolok.|I draw with a pencil.
kitakarít|v|to clean (thoroughly)||Kitakarítottam a lakást.|I've cleaned the flat.
anyós|n|mother-in-law||Az anyósom remekül főz.|My mother-in-law cooks splendidly.
titkár|n|secretary
egészségére|interj|cheers; [formal] bless you
ápoló|n|nurse; carer||Ápolóként dolgozik egy kórházban.|He works as a nurse in a hospital.
vén|adj|old; aged
iránta|pron|towards him, her or it (of feelings)
zóna|n|zone
bögre|n|mug
kegyetlen|adj|cruel
nagykövetség|n|embassy||Hol van a magyar nagykövetség?|Where is the Hungarian embassy?
birodalom|n|empire
kétell|v|to doubt (that something is so)
megijeszt|v|to frighten; to give a fright
összetör|v|to smash; to break to pieces
ötezer|num|five thousand
visszakap|v|to get (something) back
lekvár|n|jam
felfog|v|to comprehend; to take in
letölt|v|to download||Letöltöttem a nyomtatványt.|I've downloaded the form.
hazug|adj|lying; untruthful
köszönet|n|thanks
errefelé|adv|around here; this way
köcsög|n|earthenware jug; [vulgar] bastard (an insult)
anyakönyv|n|register of births, marriages and deaths||A házasságot bejegyezték az anyakönyvbe.|The marriage was entered in the register.
bölcs|adj|wise
rémálom|n|nightmare
fájl|n|file (on a computer)
egyház|n|church (the institution)
megkóstol|v|to taste; to try (food)||Kóstold meg a levest!|Taste the soup.
mozdulat|n|movement; gesture
gyűlölet|n|hatred
fagylalt|n|ice cream||Két gombóc fagylaltot kérek.|Two scoops of ice cream, please.
keresztnév|n|first name||A keresztnevem Katalin.|My first name is Katalin.
veletek|pron|with you (several people, informal)
rom|n|ruin
paprika|n|pepper (the vegetable); paprika||Ez a paprika nem csíp.|This pepper is not hot.
cuki|adj|[informal] cute
megbízik|v|to trust; to rely on
háló|n|net
borsó|n|pea
haldoklik|v|to be dying
fotel|n|armchair
kapcsolódik|v|to be connected; to link up
elrejt|v|to hide (something) away
méreg|n|poison; anger
nagynéni|n|aunt||A nagynéném tanítónő.|My aunt is a primary school teacher.
leszármazott|n|descendant||Magyar kivándorlók leszármazottja vagyok.|I am a descendant of Hungarian emigrants.
csomagtartó|n|boot (of a car)
söpör|v|to sweep||A szomszéd a járdát söpri.|The neighbour is sweeping the pavement.
kattint|v|to click||Kattintson a képre!|Click on the picture.
ekkor|adv|at this time; then
befizet|v|to pay in; to pay (a bill)||Befizettem a csekket a postán.|I paid the bill at the post office.
tizenhárom|num|thirteen
esernyő|n|umbrella||A buszon felejtettem az esernyőmet.|I left my umbrella on the bus.
káposzta|n|cabbage||Töltött káposztát főzök.|I am cooking stuffed cabbage.
esős|adj|rainy
feszültség|n|tension; voltage
nyolcadik|num|eighth
hajrá|interj|come on; go for it
átmeneti|adj|temporary; transitional
tengerész|n|sailor
raktár|n|warehouse; storeroom
bélyeg|n|postage stamp||Ragassz bélyeget a képeslapra!|Stick a stamp on the postcard!
fokhagyma|n|garlic
szilveszter|n|New Year's Eve
gazember|n|scoundrel
dinnye|n|melon
hú|interj|wow; phew
sportoló|n|athlete
nyomtatvány|n|printed form||Töltse ki ezt a nyomtatványt!|Fill in this form.
szög|n|nail; angle
ünnepség|n|celebration; ceremony
zongorázik|v|to play the piano||A húgom szépen zongorázik.|My younger sister plays the piano beautifully.
felvág|v|to cut up; to show off||Felvágom a hagymát.|I'll cut up the onion.
nyomoz|v|to investigate
boszorkány|n|witch
nyúl|v|to reach for; to touch
liszt|n|flour||A palacsintához liszt és tojás kell.|You need flour and eggs for pancakes.
tragikus|adj|tragic
megcsókol|v|to give a kiss
anyai|adj|maternal||Anyai ágon vagyok magyar.|I am Hungarian on my mother's side.
kölcsönkér|v|to borrow; to ask for a loan of||Kölcsönkértem a szomszéd létráját.|I borrowed the neighbour's ladder.
lelkiismeret|n|conscience
stimmel|v|[informal] to be right; to add up
útvonal|n|route
lefordít|v|to translate (in full)||Le kell fordítani az okiratot magyarra.|The document has to be translated into Hungarian.
tegnapelőtt|adv|the day before yesterday||Tegnapelőtt érkeztem.|I arrived the day before yesterday.
eltelik|v|to go by (of time)
kereszt|n|cross
őfelsége|n|His or Her Majesty
közlekedik|v|to run (of transport); to get around||A villamos ötpercenként közlekedik.|The tram runs every five minutes.
holmi|n|things; belongings
fűt|v|to heat||Gázzal fűtünk.|We heat with gas.
netán|part|by any chance
egyedüli|adj|sole
mostanáig|adv|until now
találat|n|hit; search result
értesítés|n|notification||Levélben kap értesítést.|You will be notified by letter.
szállítmány|n|shipment
igazolás|n|certificate; written proof||Igazolást kértem a munkahelyemtől.|I asked my workplace for a certificate.
patak|n|stream
akármilyen|pron|any kind of; however
pult|n|counter
köhög|v|to cough||Három napja köhögök.|I've been coughing for three days.
bevásárol|v|to do the shopping||Hazafelé bevásárolok.|I'll do the shopping on the way home.
mosakodik|v|to wash oneself||Hideg vízben mosakodtunk.|We washed in cold water.
meghallgatás|n|hearing; audition
étkezik|v|to have one's meals||Egészségesen étkezünk.|We eat healthily.
szúr|v|to prick; to stab
tisztességes|adj|honest; decent
füzet|n|exercise book||Írd le a füzetedbe!|Write it down in your exercise book!
diplomázik|v|to graduate (from university)||Debrecenben diplomáztam.|I graduated in Debrecen.
aligha|adv|hardly; scarcely likely
leírás|n|description
szerencsétlen|adj|unlucky; unfortunate
hányadik|pron|which (in order); which day of the month||Hányadik emeleten laksz?|Which floor do you live on?
akarat|n|will; willpower
kicsomagol|v|to unpack; to unwrap||Még nem csomagoltam ki a bőröndöt.|I haven't unpacked the suitcase yet.
felújít|v|to renovate||Felújítottuk a konyhát.|We've renovated the kitchen.
nyelvtan|n|grammar||A nyelvtan logikus, de nem könnyű.|The grammar is logical but not easy.
állampolgárság|n|citizenship||Szeretném megkapni a magyar állampolgárságot.|I would like to obtain Hungarian citizenship.
levéltár|n|archives||A levéltárban kutattam az őseim után.|I searched for my ancestors in the archives.
nemzetiség|n|ethnicity; national minority||Több nemzetiség él a faluban.|Several ethnic groups live in the village.
okmány|n|official document; identity paper||Ellopták az okmányaimat.|My papers have been stolen.
országgyűlés|n|National Assembly (Hungary's parliament)||A törvényeket az Országgyűlés alkotja.|Laws are made by the National Assembly.
rendszerváltás|n|change of regime (the end of communism, 1989–90)||A rendszerváltás után hazaköltöztek.|They moved back home after the change of regime.
származás|n|origin; descent||Igazolni tudom a magyar származásomat.|I can prove my Hungarian descent.
kőműves|n|bricklayer
csatol|v|to attach; to fasten||Csatoltam egy fényképet a kérelemhez.|I attached a photograph to the application.
kerékpározik|v|to cycle||Sokan kerékpároznak a tó körül.|Many people cycle round the lake.
dicsér|v|to praise||Mindenki dicséri a főztödet.|Everyone praises your cooking.
büdös|adj|smelly
rablás|n|robbery
izgatott|adj|excited
síel|v|to ski||Télen Ausztriában síelünk.|In winter we ski in Austria.
pékség|n|bakery
pizza|n|pizza
útján|postp|by way of; through
messzi|adj|distant
megszűnik|v|to cease; to close down
keveredik|v|to get mixed; to get involved
letelepedik|v|to settle (in a place)||A dédszüleim Amerikában telepedtek le.|My great-grandparents settled in America.
ipari|adj|industrial
képernyő|n|screen
messzire|adv|far; a long way
kivándorol|v|to emigrate||A nagyapám kivándorolt Kanadába.|My grandfather emigrated to Canada.
osztozik|v|to share in
bejelentkezik|v|to log in; to register; to book an appointment||Bejelentkeztem a fogorvoshoz.|I've booked an appointment with the dentist.
érettségizik|v|to take the school-leaving exam||A fiam idén érettségizik.|My son takes his school-leaving exam this year.
emberiség|n|humankind
zenél|v|to play music||A családban mindenki zenél.|Everyone in the family plays music.
vizsgázik|v|to take an exam||Holnap történelemből vizsgázom.|I have a history exam tomorrow.
megszeret|v|to come to love; to grow fond of||Hamar megszerettem ezt a várost.|I soon came to love this town.
sütő|n|oven
házastárs|n|spouse||A házastársam magyar állampolgár.|My spouse is a Hungarian citizen.
mellékel|v|to enclose (a document)||Mellékelem az önéletrajzomat.|I enclose my CV.
ugyanígy|adv|in this same way
szerb|adj|Serbian||Szerb iskolába jártam.|I went to a Serbian school.
beépít|v|to build in
átutal|v|to transfer (money)||Holnap átutalom a pénzt.|I'll transfer the money tomorrow.
uralkodó|n|ruler; monarch
háromszor|adv|three times
fertőz|v|to infect; to be contagious
felpróbál|v|to try on||Felpróbálhatom ezt a kabátot?|May I try on this coat?
körülötte|pron|around him, her or it
jobbulást|phr|get well soon
tapsol|v|to clap; to applaud||A közönség sokáig tapsolt.|The audience applauded for a long time.
megrendel|v|to order; to place an order for||Megrendeltük a tortát.|We've ordered the cake.
gólya|n|stork
após|n|father-in-law||Az apósom szőlőt termeszt.|My father-in-law grows grapes.
pletyka|n|gossip
megsüt|v|to bake; to roast; to fry (until done)||Megsütöttem a csirkét.|I've roasted the chicken.
törölköző|n|towel (also spelt törülköző)
műszak|n|shift (at work)
telt|adj|full; plump
kártyázik|v|to play cards||Vacsora után kártyáztunk.|We played cards after dinner.
törékeny|adj|fragile
terít|v|to lay the table; to spread||Hat főre terítek.|I'm laying the table for six.
ás|v|to dig
tonna|n|tonne
valahova|adv|to somewhere
csakhogy|conj|only; but the thing is
leáll|v|to stop; to shut down
elmosogat|v|to do the washing-up||Vacsora után elmosogatok.|I'll do the washing-up after dinner.
hetven|num|seventy
forr|v|to boil; to be boiling||Forr a víz.|The water is boiling.
cseresznye|n|cherry
zseni|n|genius
porszívózik|v|to vacuum||Hetente egyszer porszívózom.|I vacuum once a week.
átver|v|to trick; to con
tolmács|n|interpreter||Nincs szükségem tolmácsra.|I do not need an interpreter.
tizenkettő|num|twelve (standing alone)
szeles|adj|windy
legutóbb|adv|last time; most recently
hazai|adj|domestic; home
konzul|n|consul||A konzul a családomról kérdezett.|The consul asked about my family.
megjegyzés|n|remark
hajlamos|adj|inclined; prone
kijavít|v|to correct; to put right||Kérem, javítsa ki a hibáimat!|Please correct my mistakes.
borotválkozik|v|to shave||Apám minden reggel borotválkozik.|My father shaves every morning.
hegedű|n|violin
kényelem|n|comfort
ahonnan|adv|from where (relative)
izgat|v|to excite; to worry
fésülködik|v|to comb one's hair||A tükör előtt fésülködöm.|I comb my hair in front of the mirror.
mindvégig|adv|all along
háromnegyed|num|three quarters||Háromnegyed ötkor végzek.|I finish at a quarter to five.
ellátás|n|care; provision; board (meals)
lejárt|adj|expired
kertészkedik|v|to do the gardening||A szabadidőmben kertészkedem.|I do gardening in my free time.
lakcím|n|home address||Megváltozott a lakcímem.|My home address has changed.
túrázik|v|to hike; to go trekking||Ősszel a Mátrában túráztunk.|In autumn we hiked in the Mátra.
gitározik|v|to play the guitar||Tíz éve gitározom.|I've been playing the guitar for ten years.
huny|v|to close (one's eyes)
hajadon|adj|unmarried (of a woman)||A családi állapotom hajadon.|My marital status is single.
nőtlen|adj|unmarried (of a man)||Az öcsém még nőtlen.|My younger brother is still unmarried.
pék|n|baker
szégyell|v|to be ashamed of
korcsolyázik|v|to skate||Tudsz korcsolyázni?|Can you skate?
`;
