export default `
elvált|adj|divorced|A2|Elvált vagyok, egyedül nevelem a fiamat.|I am divorced and am raising my son alone.
meztelen|adj|naked; bare|B1|A meztelen baba a kádban pancsol.|The naked baby is splashing in the bath.
vadászik|v|to hunt {valamire}|B1|A macska egérre vadászik.|The cat is hunting mice.
mexikói|adj|Mexican|A2|Szeretem a mexikói ételeket.|I like Mexican food.
kétezer|num|two thousand|A1|A jegy kétezer forint.|The ticket is two thousand forints.
elme|n|mind|B2|A sakk frissen tartja az elmét.|Chess keeps the mind fresh.
ötszáz|num|five hundred|A1|Egy kávé ötszáz forint.|A coffee is five hundred forints.
függetlenség|n|independence|B1|Az ország a függetlenségéért harcolt.|The country fought for its independence.
megjelöl|v|to mark; to indicate|B1|Jelölje meg a helyes választ!|Mark the right answer.
eltér|v|to differ {valamitől}; to deviate {valamitől}|B2|A két adat eltér egymástól.|The two details differ from each other.
zavar|n|confusion; disturbance; embarrassment|B2|Egy kis zavar támadt az időponttal.|There was a little confusion about the appointment.
bankszámla|n|bank account|A2|Szeretnék bankszámlát nyitni.|I would like to open a bank account.
csuk|v|to close; to shut|A2|Siess, már csukják az ajtókat!|Hurry, they are already closing the doors!
sehova|adv|to nowhere; not anywhere|A2|Ma nem megyek sehova.|I am not going anywhere today.
reklám|n|advertisement; commercial|A2|Túl sok a reklám a tévében.|There are too many advertisements on television.
tisztán|adv|clearly; cleanly; purely|B1|Most már tisztán hallom.|I can hear you clearly now.
fellebbezés|n|appeal (against a decision)|B2|A döntés ellen nincs helye fellebbezésnek.|There is no appeal against the decision.
bagoly|n|owl|A2|A bagoly éjjel vadászik.|The owl hunts at night.
kút|n|well (for water); fountain; filling station; gas station|B1|Régen a kútról hordták a vizet.|They used to carry water from the well.
csalás|n|fraud; cheating|B2|Csalás miatt ítélték el.|He was convicted of fraud.
dió|n|walnut|A2|A bejglibe dió vagy mák kerül.|Walnut or poppy seed goes into bejgli.
gimnázium|n|grammar school; academic high school|A2|A gimnáziumban németet tanultam.|I studied German at grammar school.
holnapután|adv|the day after tomorrow|A1|Holnapután lesz a vizsgám.|My exam is the day after tomorrow.
barom|n|[vulgar] idiot; [vulgar] brute
nyaralás|n|summer holiday; summer vacation|A2|Milyen volt a nyaralás?|How was the holiday?
vágy|n|desire; longing|B1|Régi vágyam, hogy lássam Erdélyt.|It is an old desire of mine to see Transylvania.
áld|v|to bless|B1|Isten áldja!|God bless you!
ken|v|to spread {valamit, valamire}; to smear|B1|Vajat kenek a kenyérre.|I spread butter on the bread.
havazik|v|to snow|A1|Reggel óta havazik.|It's been snowing since the morning.
akkumulátor|n|rechargeable battery; car battery|B1|Lemerült a telefon akkumulátora.|The phone's battery has run down.
mutogat|v|to point {valakire/valamire}; to gesture; to show off|B2|Nem illik ujjal mutogatni.|It's rude to point.
hogyha|conj|if|A2|Hogyha ráérsz, gyere át!|If you have time, come over.
citrom|n|lemon|A1|Ez a citrom nagyon savanyú.|This lemon is very sour.
álmos|adj|sleepy|A1|Ebéd után álmos vagyok.|I am sleepy after lunch.
mindenképpen|adv|definitely; in any case; whatever happens|B1|Mindenképpen hívj fel!|Call me whatever happens.
festmény|n|painting|A2|Ez a festmény a nagyapámé volt.|This painting was my grandfather's.
jelenlét|n|presence|B2|A tisztviselő jelenlétében írja alá!|Sign it in the presence of the official.
felolvas|v|to read aloud {valakinek, valamit}|B1|Olvassa fel az első mondatot!|Read the first sentence aloud.
szalonna|n|bacon; bacon fat|A2|Este szalonnát sütünk a kertben.|We are roasting bacon in the garden this evening.
egyedülálló|adj|single (without a partner); unique|A2|A húgom egyedülálló.|My younger sister is single.
bors|n|pepper (the spice)|A1|Kérem a sót és a borsot.|The salt and pepper, please.
megválaszt|v|to elect {valakit, valaminek}|B2|Megválasztották polgármesternek.|She was elected mayor.
előír|v|to prescribe; to stipulate|B2|A törvény írja elő a határidőt.|The law prescribes the deadline.
beköltözik|v|to move in {valahova}|B1|Beköltöztünk az új házba.|We've moved into the new house.
nyugdíjas|n|pensioner; retiree|A1|Öt éve vagyok nyugdíjas.|I have been a pensioner for five years.
temetés|n|funeral|B1|Az egész falu ott volt a temetésen.|The whole village was at the funeral.
vad|adj|wild; fierce; game (hunted animals)|B1|Ez a ló még nagyon vad.|This horse is still very wild.
ahová|adv|to where (relative)|A2|Ez az az étterem, ahová járni szoktunk.|This is the restaurant where we usually go.
tizenöt|num|fifteen|A1|Tizenöt perc múlva ott vagyok.|I will be there in fifteen minutes.
sonka|n|ham|A1|Húsvétkor sonkát főzünk.|We cook ham at Easter.
forgat|v|to turn; to shoot (a film)|B1|Lassan forgasd a kereket!|Turn the wheel slowly.
megszervez|v|to organise; to organize; to set up|B1|Ki szervezi meg az utat?|Who will organise the trip?
hirdet|v|to advertise; to proclaim|B1|Az interneten hirdetjük a lakást.|We are advertising the flat on the internet.
fejleszt|v|to develop (something); to improve|B1|Szeretném fejleszteni a nyelvtudásomat.|I'd like to improve my language skills.
öv|n|belt|A2|Kapcsolja be az övet!|Fasten your belt.
baromság|n|[informal] nonsense; [informal] rubbish|B2|Ne beszélj baromságot!|Do not talk nonsense.
tartóztat|v|to detain; to keep from leaving|B2|Nem tartóztatom tovább.|I will not detain you any longer.
vetkőzik|v|to undress|B1|A kisfiú már egyedül vetkőzik.|The little boy already undresses by himself.
beugrik|v|to jump in {valahova}; to drop by {valakihez}|B1|A gyerekek beugrottak a vízbe.|The children jumped in the water.
semmiség|n|trifle; mere nothing|B1|Ugyan, ez semmiség!|Come now, it is nothing!
répa|n|carrot; root vegetable|A1|Tegyél répát a levesbe!|Put carrot in the soup.
jelenet|n|scene|B1|Ez a film legszebb jelenete.|This is the film's loveliest scene.
mentőcsomag|n|rescue package; bailout|B2|A bank mentőcsomagot kapott.|The bank received a rescue package.
értéktőzsde|n|stock exchange|B2|Az értéktőzsde kilenckor nyit.|The stock exchange opens at nine.
értékpapír|n|security (a share or bond)|B2|Értékpapírba fektette a pénzét.|He invested his money in securities.
erkély|n|balcony|A2|Az erkélyen kávézunk.|We have coffee on the balcony.
tűzijáték|n|fireworks|A2|A Duna partjáról néztük a tűzijátékot.|We watched the fireworks from the bank of the Danube.
elpusztít|v|to destroy|B2|A tűz elpusztította a fél falut.|The fire destroyed half the village.
fodrász|n|hairdresser|A1|Holnap fodrászhoz megyek.|I am going to the hairdresser tomorrow.
folytatódik|v|to continue; to go on|B1|Az előadás a szünet után folytatódik.|The performance continues after the interval.
örökké|adv|forever; constantly|B1|Semmi sem tart örökké.|Nothing lasts forever.
vészhelyzet|n|emergency|B1|Vészhelyzetben hívja a mentőket!|In an emergency, call an ambulance.
húsvét|n|Easter|A2|Húsvétkor tojást festünk.|We paint eggs at Easter.
elbúcsúzik|v|to say goodbye {valakitől}; to take one's leave {valakitől}|B1|Elbúcsúztam a barátaimtól.|I said goodbye to my friends.
elővesz|v|to take out {valamit, valahonnan}; to produce (from a bag)|B1|Elővettem az útlevelemet.|I took out my passport.
fogadalom|n|pledge; vow|B1|Eskü helyett fogadalmat is lehet tenni.|One may make a pledge instead of an oath.
birka|n|sheep|B1|A birkák a réten legelnek.|The sheep are grazing in the meadow.
varr|v|to sew|B1|Ezt a ruhát anyám varrta.|My mother sewed this dress.
meredek|adj|steep|B1|Meredek út vezet a várhoz.|A steep road leads to the castle.
intelligens|adj|intelligent|B1|A kutya intelligens állat.|The dog is an intelligent animal.
önnel|pron|[formal] with you|A2|Beszélhetek önnel egy percet?|May I speak with you for a minute?
törülköző|n|towel|A1|Hol találok törülközőt?|Where can I find a towel?
hivatalosan|adv|officially|B1|Hivatalosan még nem értesítettek.|I have not been notified officially yet.
virágzik|v|to bloom; to flourish|B1|Májusban virágzik az akác.|The acacia blooms in May.
írás|n|writing; handwriting|A2|Az írás nehezebb, mint az olvasás.|Writing is harder than reading.
bizonyítvány|n|school report; report card; certificate|A2|Megvan a nagyapám iskolai bizonyítványa.|I have my grandfather's school report.
megfázik|v|to catch a cold|A2|Öltözz melegen, különben megfázol!|Dress warmly or you'll catch a cold.
időközben|adv|in the meantime|B2|Időközben megváltozott a címem.|My address has changed in the meantime.
művelet|n|operation (in maths or the army)|B2|Az összeadás egyszerű művelet.|Addition is a simple operation.
ront|v|to make worse {valamin}; to spoil; to rush at {valakire}|B2|Ezzel csak rontasz a helyzeten.|You are only making the situation worse with this.
jelen|n|the present|B1|Próbálj a jelenben élni!|Try to live in the present.
évszak|n|season (of the year)|A1|Melyik a kedvenc évszakod?|Which is your favourite season?
dobás|n|throw|B2|Az első dobás nem sikerült.|The first throw failed.
feltétlenül|adv|definitely; without fail|B1|Feltétlenül nézd meg a várat!|You should definitely see the castle.
búcsú|n|farewell; parish fair|B1|Nehéz volt a búcsú.|The farewell was hard.
fellebbez|v|to appeal (against a decision) {valami ellen}|B2|Az ügyvéd fellebbezett az ítélet ellen.|The lawyer appealed against the verdict.
gázolaj|n|diesel|B1|Megint drágult a gázolaj.|Diesel has gone up again.
törvényhozás|n|legislation; legislature|B2|A törvényhozás a parlament feladata.|Legislation is the task of parliament.
uniós|adj|of the European Union; EU|B1|A híd uniós pénzből épült.|The bridge was built with European Union money.
megbetegszik|v|to fall ill; to get sick|B1|A tanárunk megbetegedett.|Our teacher has fallen ill.
mostohaapa|n|stepfather|B1|A mostohaapám nevelt fel.|My stepfather brought me up.
miattam|pron|because of me; for my sake|B1|Miattam késtünk el.|We were late because of me.
farok|n|tail; [vulgar] dick|B1|A kutya csóválja a farkát.|The dog is wagging its tail.
rávesz|v|to talk (someone) into {valakit, valamire}|B2|A feleségem vett rá az utazásra.|My wife talked me into the trip.
vezér|n|leader; chieftain; queen (in chess)|B1|Árpád a magyarok vezére volt.|Árpád was the leader of the Hungarians.
kölcsönad|v|to lend {valakinek, valamit}|A2|Kölcsönadnád a tolladat?|Would you lend me your pen?
rendelő|n|doctor's surgery; doctor's office|A2|A rendelő nyolckor nyit.|The doctor's surgery opens at eight.
sajnálatos|adj|regrettable; unfortunate|B2|Sajnálatos félreértés történt.|There has been a regrettable misunderstanding.
befagy|v|to freeze over|B1|Télen néha befagy a Balaton.|Lake Balaton sometimes freezes over in winter.
gyáva|adj|cowardly|B1|Ne légy gyáva!|Do not be cowardly.
ahelyett|conj|instead (with hogy)|B1|Ahelyett, hogy tanulna, tévét néz.|Instead of studying, he watches television.
alelnök|n|vice-president|B2|Ő az egyesület alelnöke.|She is the vice-president of the association.
naná|part|[informal] you bet; [informal] of course|B1|Naná, hogy megyek!|You bet I am going!
kételkedik|v|to doubt {valakiben/valamiben}|B2|Sosem kételkedtem benned.|I never doubted you.
bokor|n|bush; shrub|A2|A labda a bokor alatt van.|The ball is under the bush.
íme|interj|[formal] here is; [formal] behold|B2|Íme az eredmény.|Here is the result.
dől|v|to lean {valaminek}; to topple; to pour (of rain or smoke)|B2|Ne dőlj az ajtónak!|Do not lean on the door.
csók|n|kiss|A2|Csókkal búcsúztak el.|They said goodbye with a kiss.
móka|n|fun|B1|A szánkózás jó móka.|Sledging is good fun.
olvad|v|to melt; to thaw|B1|Már olvad a hó.|The snow is already melting.
könyvelő|n|accountant; bookkeeper|A2|A feleségem könyvelő.|My wife is an accountant.
gravitációs|adj|gravitational|B2|A Holdon kisebb a gravitációs erő.|The gravitational force is weaker on the Moon.
származású|adj|of … origin|A2|A feleségem magyar származású.|My wife is of Hungarian origin.
előad|v|to perform; to lecture|B2|A kórus három dalt adott elő.|The choir performed three songs.
tipikus|adj|typical|B1|A gulyás tipikus magyar étel.|Goulash is a typical Hungarian dish.
szabadidő|n|free time; leisure|A1|Mit csinál a szabadidejében?|What do you do in your free time?
elhunyt|adj|[formal] deceased; [formal] late|B2|Elhunyt nagyapám Kassán született.|My late grandfather was born in Košice.
eltesz|v|to put away; to preserve (food)|B1|Tedd el a telefonodat!|Put your phone away.
páciens|n|patient|B1|Az orvos behívta a következő pácienst.|The doctor called in the next patient.
ige|n|verb|A1|Hogyan ragozzuk ezt az igét?|How do we conjugate this verb?
jelmez|n|costume|B1|Farsangkor a gyerekek jelmezt vesznek fel.|At carnival the children put on costumes.
szív|v|to suck; to smoke; to breathe in|B1|A baba az ujját szívja.|The baby is sucking its thumb.
belseje|n|the inside of it; its interior|B1|A templom belseje nagyon szép.|The inside of the church is very beautiful.
korai|adj|early|B1|A korai vonattal megyek.|I am going by the early train.
szórakozás|n|entertainment; fun|A2|A mozi a kedvenc szórakozásom.|The cinema is my favourite entertainment.
baszk|adj|Basque|B2|A baszk nyelv nagyon régi.|The Basque language is very old.
újév|n|New Year|A2|Újévkor lencsét eszünk.|We eat lentils at New Year.
műhely|n|workshop|B1|A nagyapámnak saját műhelye volt.|My grandfather had his own workshop.
unokaöcs|n|nephew; younger male cousin|A2|Az unokaöcsém idén érettségizik.|My nephew is finishing school this year.
postás|n|postman; mail carrier|A1|A postás levelet hozott.|The postman has brought a letter.
tök|adv|[informal] totally|B1|Ez tök jó!|This is totally great!
tanfolyam|n|course|A2|Beiratkoztam egy tanfolyamra.|I have enrolled on a course.
pályaudvar|n|main railway station; train station|A1|A vonat a Keleti pályaudvarról indul.|The train leaves from Keleti station.
pályázik|v|to apply (for a job or grant) {valamire}|B2|Egy tanári állásra pályázom.|I'm applying for a teaching post.
kocka|n|cube; dice|B1|Két kocka cukrot kérek.|Two cubes of sugar, please.
visszafogott|adj|restrained; reserved|B2|Az apám visszafogott ember.|My father is a restrained man.
előle|pron|away from him; away from her; away from it|B2|A macska elszaladt előle.|The cat ran away from him.
sál|n|scarf|A2|Vegyél sálat, hideg van!|Put a scarf on, it is cold.
megüt|v|to hit; to bump|B1|Véletlenül megütöttem a térdem.|I accidentally hit my knee.
savanyú|adj|sour|A2|A citrom savanyú.|Lemons are sour.
évad|n|season (of a series or theatre)|B2|A sorozat második évadát nézem.|I am watching the second season of the series.
százezer|num|a hundred thousand|A2|A városnak százezer lakosa van.|The town has a hundred thousand inhabitants.
kimos|v|to wash (clothes)|A2|Kimostam az ingeket.|I've washed the shirts.
megálló|n|stop (bus, tram)|A1|Még két megálló van hátra.|There are two more stops to go.
fektet|v|to lay {valahova}; to invest {valamit, valamibe}|B2|Az ágyra fektette a babát.|She laid the baby on the bed.
nyolcvan|num|eighty|A1|Nyolcvan vendég jött az esküvőre.|Eighty guests came to the wedding.
érettségi|n|school-leaving exam|A2|Érettségi után egyetemre mentem.|After the school-leaving exam I went to university.
béna|adj|[informal] lame; [informal] clumsy; paralysed|B2|Ez elég béna kifogás.|That is a pretty lame excuse.
megfogalmaz|v|to put into words; to formulate|B2|Nehéz ezt magyarul megfogalmazni.|It is hard to put this into words in Hungarian.
ró|v|to carve {valamit, valamibe}; to impose {valamit, valakire}|B2|A nevét a fába rótta.|He carved his name into the tree.
aktív|adj|active|A2|A nagymamám még mindig aktív.|My grandmother is still active.
eper|n|strawberry|A1|Májusban érik az eper.|Strawberries ripen in May.
gyilkos|n|murderer; killer|B1|A rendőrség elfogta a gyilkost.|The police caught the murderer.
diplomáciai|adj|diplomatic|B2|A két ország diplomáciai kapcsolatban áll.|The two countries have diplomatic relations.
felfelé|adv|upwards|A2|Az út felfelé vezet.|The road leads upwards.
pusztít|v|to devastate; to ravage|B2|Nagy vihar pusztított a környéken.|A great storm devastated the area.
főfelügyelő|n|chief inspector|B2|A főfelügyelő vezeti a nyomozást.|The chief inspector is leading the investigation.
fotózik|v|to take photos|A2|A múzeumban nem szabad fotózni.|You may not take photos in the museum.
illegális|adj|illegal|B1|Ez illegális.|This is illegal.
amin|pron|on which; at which|B1|Ez az a szék, amin ülni szoktam.|This is the chair on which I usually sit.
fűtés|n|heating|A2|Bekapcsoltam a fűtést.|I have turned on the heating.
kakas|n|cockerel; rooster|B1|Hajnalban kukorékol a kakas.|The cockerel crows at dawn.
szőlő|n|grape; vineyard|A1|Megérett a szőlő.|The grapes are ripe.
tanító|n|primary school teacher; elementary school teacher|A2|A dédapám tanító volt a faluban.|My great-grandfather was a primary school teacher in the village.
katonai|adj|military|B1|A bátyám katonai iskolába járt.|My elder brother went to a military school.
divatos|adj|fashionable|B1|Ez a szín most divatos.|This colour is fashionable now.
százados|n|captain (in the army)|B2|A százados kiadta a parancsot.|The captain gave the order.
ceruza|n|pencil|A1|Ceruzával rajzolok.|I draw with a pencil.
kitakarít|v|to clean (thoroughly)|A2|Kitakarítottam a lakást.|I've cleaned the flat.
anyós|n|mother-in-law|A2|Az anyósom remekül főz.|My mother-in-law cooks splendidly.
őrültség|n|madness; crazy thing|B1|Ilyen időben őrültség elindulni.|It is madness to set off in this weather.
titkár|n|secretary|B1|Ő az egyesület titkára.|He is the secretary of the association.
egészségére|interj|[formal] cheers; [formal] bless you (after a sneeze)|A1|Egészségére, tanár úr!|Cheers, sir!
liga|n|league|B2|A csapat az első ligában játszik.|The team plays in the first league.
ápoló|n|nurse; carer|A2|Ápolóként dolgozik egy kórházban.|He works as a nurse in a hospital.
vén|adj|old (of people, often unkind); aged|B2|A vén diófa alatt ültünk.|We sat under the old walnut tree.
iránta|pron|towards him (of feelings); towards her; towards it|B2|Nagy tiszteletet érzek iránta.|I feel great respect towards him.
zóna|n|zone|B1|Ez fizetős parkolási zóna.|This is a paid parking zone.
bögre|n|mug|A2|Iszom egy bögre teát.|I am drinking a mug of tea.
épség|n|soundness; being unharmed|B2|Épségben hazaértünk.|We got home safe and sound.
kegyetlen|adj|cruel {valakivel/valakihez}|B1|A háború kegyetlen dolog.|War is a cruel thing.
nagykövetség|n|embassy|A2|Hol van a magyar nagykövetség?|Where is the Hungarian embassy?
birodalom|n|empire|B2|A birodalom a háború után szétesett.|The empire fell apart after the war.
kétell|v|to doubt (that something is so)|B2|Kétlem, hogy eljön.|I doubt that he will come.
megijeszt|v|to frighten; to give a fright|B1|Jaj, de megijesztettél!|Oh, you did frighten me!
összetör|v|to smash; to break to pieces|B1|Összetörtem egy tányért.|I have smashed a plate.
ötezer|num|five thousand|A1|Ötezer forintot fizettem.|I paid five thousand forints.
visszakap|v|to get (something) back {valamit, valakitől}|B1|Mikor kapom vissza az útlevelemet?|When will I get my passport back?
lekvár|n|jam|A1|Nagymamám minden nyáron lekvárt főz.|My grandmother makes jam every summer.
felfog|v|to comprehend; to take in|B2|Még nem fogtam fel, mi történt.|I have not yet comprehended what happened.
letölt|v|to download {valamit, valahonnan}|A2|Letöltöttem a nyomtatványt.|I've downloaded the form.
hazug|adj|lying; untruthful|B1|Nem szeretem a hazug embereket.|I do not like lying people.
köszönet|n|thanks|B1|Köszönet a segítségért!|Thanks for the help!
errefelé|adv|around here; this way|B1|Van errefelé gyógyszertár?|Is there a pharmacy around here?
köcsög|n|earthenware jug; [vulgar] bastard (an insult, also a slur for a gay man)|B2|A tejet köcsögben tartották.|They kept the milk in an earthenware jug.
anyakönyv|n|register of births, marriages and deaths|B1|A házasságot bejegyezték az anyakönyvbe.|The marriage was entered in the register.
bölcs|adj|wise|B1|Ez bölcs döntés volt.|That was a wise decision.
rémálom|n|nightmare|B1|Éjjel rémálmom volt.|I had a nightmare last night.
fájl|n|file (on a computer)|A2|Elküldöm a fájlt.|I will send the file.
valószínűség|n|probability; likelihood|B2|Ennek kicsi a valószínűsége.|The probability of that is small.
egyház|n|church (the institution)|B1|Az anyakönyveket régen az egyház vezette.|The church used to keep the registers.
megkóstol|v|to taste; to try (food)|A2|Kóstold meg a levest!|Taste the soup.
mozdulat|n|movement; gesture|B2|Egy gyors mozdulattal elkapta a labdát.|He caught the ball with a quick movement.
gyűlölet|n|hatred; hate|B2|A gyűlölet semmit sem old meg.|Hatred solves nothing.
fagylalt|n|ice cream|A1|Két gombóc fagylaltot kérek.|Two scoops of ice cream, please.
keresztnév|n|first name; given name|A1|A keresztnevem Katalin.|My first name is Katalin.
veletek|pron|with you (several people, informal)|A2|Mehetek veletek?|May I go with you?
rom|n|ruin|B1|A hegyen egy vár romjai állnak.|The ruins of a castle stand on the hill.
paprika|n|pepper (the vegetable); paprika|A1|Ez a paprika nem csíp.|This pepper is not hot.
cuki|adj|[informal] cute|B1|De cuki ez a kiskutya!|How cute this puppy is!
zűrzavar|n|chaos; confusion|B2|Nagy volt a zűrzavar az állomáson.|There was great chaos at the station.
megbízik|v|to trust {valakiben}; to rely on {valakiben/valamiben}|B1|Teljesen megbízom benne.|I trust him completely.
háló|n|net; [informal] bedroom|B1|A labda a hálóba repült.|The ball flew into the net.
borsó|n|pea|A2|Borsót teszek a rizsbe.|I am putting peas in the rice.
haldoklik|v|to be dying|B2|Az öreg fa haldoklik.|The old tree is dying.
fotel|n|armchair|A1|Apám a fotelben olvas.|My father is reading in the armchair.
kapcsolódik|v|to be connected {valamihez}; to link up {valamihez}|B2|Sok emlékem kapcsolódik ehhez a házhoz.|Many of my memories are connected to this house.
elrejt|v|to hide (something) away {valamit, valaki elől}|B1|Elrejtettem az ajándékot a gyerekek elől.|I hid the present away from the children.
méreg|n|poison; anger|B1|Ebben a gombában erős méreg van.|There is a strong poison in this mushroom.
nagynéni|n|aunt|A1|A nagynéném tanítónő.|My aunt is a primary school teacher.
leszármazott|n|descendant|B2|Magyar kivándorlók leszármazottja vagyok.|I am a descendant of Hungarian emigrants.
csomagtartó|n|boot (of a car); trunk (of a car); luggage rack|B1|A bőrönd a csomagtartóban van.|The suitcase is in the boot.
söpör|v|to sweep|B1|A szomszéd a járdát söpri.|The neighbour is sweeping the pavement.
kattint|v|to click {valamire}|A2|Kattintson a képre!|Click on the picture.
ekkor|adv|at this time; then|B1|Ekkor megszólalt a telefon.|Just then the telephone rang.
befizet|v|to pay in; to pay (a bill)|B1|Befizettem a csekket a postán.|I paid the bill at the post office.
szörnyen|adv|terribly; awfully|B1|Szörnyen fáradt vagyok.|I am terribly tired.
tizenhárom|num|thirteen|A1|Tizenhárom éve élünk itt.|We have lived here for thirteen years.
esernyő|n|umbrella|A1|A buszon felejtettem az esernyőmet.|I left my umbrella on the bus.
káposzta|n|cabbage|A2|Töltött káposztát főzök.|I am cooking stuffed cabbage.
esős|adj|rainy|A1|Esős időben otthon maradunk.|In rainy weather we stay at home.
feszültség|n|tension; voltage|B2|Nagy volt a feszültség a teremben.|There was great tension in the room.
nyolcadik|num|eighth|A1|A nyolcadik emeleten lakunk.|We live on the eighth floor.
hajrá|interj|come on; go for it|A2|Hajrá, magyarok!|Come on, Hungary!
átmeneti|adj|temporary; transitional|B2|Ez csak átmeneti megoldás.|This is only a temporary solution.
tengerész|n|sailor|B1|A nagybátyám tengerész volt.|My uncle was a sailor.
raktár|n|warehouse; storeroom|B1|Egy raktárban dolgozom.|I work in a warehouse.
pillantás|n|glance; look|B2|Egy pillantás elég volt.|One glance was enough.
bélyeg|n|postage stamp|A2|Ragassz bélyeget a képeslapra!|Stick a stamp on the postcard!
szemszög|n|point of view; angle|B2|Nézd az én szemszögemből!|Look at it from my point of view.
fokhagyma|n|garlic|A2|Fokhagymával kérem a lángost.|I would like the lángos with garlic.
szilveszter|n|New Year's Eve|A2|Hol töltitek a szilvesztert?|Where are you spending New Year's Eve?
gazember|n|scoundrel; villain|B2|A gazember megszökött a pénzzel.|The scoundrel ran off with the money.
dinnye|n|melon|A2|Nyáron sok dinnyét eszünk.|We eat a lot of melon in summer.
hú|interj|wow; phew|A2|Hú, de meleg van!|Wow, it is hot!
sportoló|n|athlete|A2|A sportolók minden reggel edzenek.|The athletes train every morning.
nyomtatvány|n|printed form|B1|Töltse ki ezt a nyomtatványt!|Fill in this form.
szög|n|nail; angle|B1|Bevertem egy szöget a falba.|I knocked a nail into the wall.
ünnepség|n|celebration; ceremony|B1|Az ünnepség tízkor kezdődik.|The celebration begins at ten.
zongorázik|v|to play the piano|A2|A húgom szépen zongorázik.|My younger sister plays the piano beautifully.
régebbi|adj|older (of things); earlier|B1|Van egy régebbi fényképem is.|I have an older photograph too.
felvág|v|to cut up; [informal] to show off {valamivel}|B1|Felvágom a hagymát.|I'll cut up the onion.
nyomoz|v|to investigate {valaki után/valami után}|B2|A rendőrség még nyomoz.|The police are still investigating.
undorító|adj|disgusting|B1|Undorító szaga van.|It has a disgusting smell.
boszorkány|n|witch|B1|A mesében a boszorkány az erdőben lakik.|In the tale the witch lives in the forest.
nyúl|v|to reach for {valamiért/valami után}; to touch {valamihez}|B1|A pohárért nyúlt.|He reached for the glass.
törvényhozó|n|lawmaker; legislator|B2|A törvényhozók holnap szavaznak.|The lawmakers vote tomorrow.
elnökjelölt|n|presidential candidate|B2|A két elnökjelölt a tévében vitázott.|The two presidential candidates debated on television.
pénzügyminiszter|n|finance minister|B2|A pénzügyminiszter bemutatta a költségvetést.|The finance minister presented the budget.
liszt|n|flour|A2|A palacsintához liszt és tojás kell.|You need flour and eggs for pancakes.
tragikus|adj|tragic|B2|Tragikus baleset történt.|There has been a tragic accident.
megcsókol|v|to give a kiss; to kiss|B1|Megcsókolta a feleségét.|He gave his wife a kiss.
anyai|adj|maternal; on the mother's side|A2|Anyai ágon vagyok magyar.|I am Hungarian on my mother's side.
kölcsönkér|v|to borrow {valamit, valakitől}; to ask for a loan of {valamit, valakitől}|B1|Kölcsönkértem a szomszéd létráját.|I borrowed the neighbour's ladder.
párbaj|n|duel|B2|A regény hőse párbajban halt meg.|The novel's hero died in a duel.
állítás|n|statement; claim|B2|Igaz vagy hamis ez az állítás?|Is this statement true or false?
lelkiismeret|n|conscience|B2|Tiszta a lelkiismeretem.|My conscience is clear.
stimmel|v|[informal] to be right; [informal] to add up|B1|Minden adat stimmel.|All the details are right.
útvonal|n|route|B1|Melyik a legrövidebb útvonal?|Which is the shortest route?
lefordít|v|to translate (in full) {valamit, valamire}|A2|Le kell fordítani az okiratot magyarra.|The document has to be translated into Hungarian.
tegnapelőtt|adv|the day before yesterday|A1|Tegnapelőtt érkeztem.|I arrived the day before yesterday.
eltelik|v|to go by (of time)|B1|Gyorsan eltelt a nyár.|The summer went by quickly.
kereszt|n|cross|B1|A címerben kettős kereszt van.|There is a double cross in the coat of arms.
dögös|adj|[informal] sexy; [informal] hot|B2|Dögös ez a ruha.|This dress is sexy.
őfelsége|n|His Majesty; Her Majesty|B2|Őfelsége fogadta a követet.|His Majesty received the envoy.
közlekedik|v|to run (of transport); to get around {valamivel}|B1|A villamos ötpercenként közlekedik.|The tram runs every five minutes.
holmi|n|things; belongings|B1|Összepakolom a holmimat.|I am packing up my things.
fűt|v|to heat {valamivel}|B1|Gázzal fűtünk.|We heat with gas.
netán|part|by any chance|B2|Netán eltévedt?|Are you lost, by any chance?
egyedüli|adj|sole; only|B2|Én vagyok az egyedüli örökös.|I am the sole heir.
mostanáig|adv|until now|B1|Mostanáig dolgoztam.|I have been working until now.
találat|n|hit; search result|B2|Az első találatra kattints!|Click on the first hit.
értesítés|n|notification; notice|B1|Levélben kap értesítést.|You will be notified by letter.
szállítmány|n|shipment|B2|A szállítmány holnap érkezik.|The shipment arrives tomorrow.
igazolás|n|certificate; written proof|B1|Igazolást kértem a munkahelyemtől.|I asked my workplace for a certificate.
patak|n|stream; creek|B1|A ház mögött patak folyik.|A stream flows behind the house.
haladás|n|progress|B2|Elégedett vagyok a haladásoddal.|I am pleased with your progress.
akármilyen|pron|any kind of; however|B1|Akármilyen tea jó lesz.|Any kind of tea will do.
pult|n|counter|A2|A pultnál kell fizetni.|You have to pay at the counter.
köhög|v|to cough|A2|Három napja köhögök.|I've been coughing for three days.
bevásárol|v|to do the shopping|A1|Hazafelé bevásárolok.|I'll do the shopping on the way home.
hahó|interj|hello there; yoo-hoo|B1|Hahó, van itt valaki?|Hello there, is anyone here?
mosakodik|v|to wash oneself|A2|Hideg vízben mosakodtunk.|We washed in cold water.
kiszabadít|v|to set free {valakit, valahonnan}; to rescue|B2|A tűzoltók kiszabadították a macskát.|The firefighters set the cat free.
meghallgatás|n|hearing; interview (at an office); audition|B2|A meghallgatás kedden lesz.|The hearing is on Tuesday.
étkezik|v|to have one's meals|B1|Egészségesen étkezünk.|We eat healthily.
szúr|v|to prick; to stab|B1|Vigyázz, a rózsa szúr!|Careful, the rose pricks.
tisztességes|adj|honest; decent; fair|B1|A nagyapám tisztességes ember volt.|My grandfather was an honest man.
füzet|n|exercise book; notebook|A1|Írd le a füzetedbe!|Write it down in your exercise book!
diplomázik|v|to graduate (from university)|B1|Debrecenben diplomáztam.|I graduated in Debrecen.
aligha|adv|hardly; scarcely likely|B2|Ma már aligha jön meg.|He is hardly going to arrive today.
leírás|n|description|B1|Olvasd el a leírást!|Read the description.
szerencsétlen|adj|unlucky; unfortunate|B1|Ez egy szerencsétlen nap volt.|This was an unlucky day.
hányadik|pron|which (in order); which day of the month|A1|Hányadik emeleten laksz?|Which floor do you live on?
irányítás|n|control; management; direction|B2|A fia vette át a cég irányítását.|His son took over control of the firm.
akarat|n|will; willpower|B2|Ehhez erős akarat kell.|This takes a strong will.
kicsomagol|v|to unpack; to unwrap|A2|Még nem csomagoltam ki a bőröndöt.|I haven't unpacked the suitcase yet.
felújít|v|to renovate|B1|Felújítottuk a konyhát.|We've renovated the kitchen.
nyelvtan|n|grammar|A1|A nyelvtan logikus, de nem könnyű.|The grammar is logical but not easy.
állampolgárság|n|citizenship; nationality (as a citizen)|A1|Szeretném megkapni a magyar állampolgárságot.|I would like to obtain Hungarian citizenship.
levéltár|n|archives|B2|A levéltárban kutattam az őseim után.|I searched for my ancestors in the archives.
nemzetiség|n|ethnicity; nationality (ethnic, not citizenship); national minority|A2|Több nemzetiség él a faluban.|Several ethnic groups live in the village.
okmány|n|official document; identity paper|B1|Ellopták az okmányaimat.|My papers have been stolen.
országgyűlés|n|National Assembly (Hungary's parliament)|B1|A törvényeket az Országgyűlés alkotja.|Laws are made by the National Assembly.
rendszerváltás|n|change of regime (the end of communism, 1989–90)|B2|A rendszerváltás után hazaköltöztek.|They moved back home after the change of regime.
származás|n|origin; descent|A2|Igazolni tudom a magyar származásomat.|I can prove my Hungarian descent.
kőműves|n|bricklayer; mason|B1|A dédapám kőműves volt.|My great-grandfather was a bricklayer.
csatol|v|to attach {valamit, valamihez}; to fasten|B1|Csatoltam egy fényképet a kérelemhez.|I attached a photograph to the application.
kerékpározik|v|to cycle|A2|Sokan kerékpároznak a tó körül.|Many people cycle round the lake.
csótány|n|cockroach|B2|Csótányt láttam a konyhában.|I saw a cockroach in the kitchen.
dicsér|v|to praise {valakit, valamiért}|B1|Mindenki dicséri a főztödet.|Everyone praises your cooking.
büdös|adj|smelly; stinking|A2|Ez a sajt nagyon büdös.|This cheese is very smelly.
rablás|n|robbery|B2|A rablás éjjel történt.|The robbery happened at night.
kíséret|n|escort; accompaniment|B2|A vendég rendőri kísérettel érkezett.|The guest arrived with a police escort.
izgatott|adj|excited; nervous|B1|A gyerekek izgatottak az utazás miatt.|The children are excited about the journey.
síel|v|to ski|A2|Télen Ausztriában síelünk.|In winter we ski in Austria.
pékség|n|bakery|A1|Reggel a pékségben veszek kenyeret.|I buy bread at the bakery in the morning.
avatkozik|v|to interfere {valamibe}|B2|Ne avatkozz más dolgába!|Do not interfere in other people's business.
pizza|n|pizza|A1|Rendeljünk pizzát!|Let us order pizza.
útján|postp|[formal] by way of; [formal] through|B2|Honosítás útján lett magyar állampolgár.|She became a Hungarian citizen by way of naturalisation.
messzi|adj|distant|B1|Messzi országból jöttem.|I have come from a distant country.
veszélyeztet|v|to endanger; to put at risk|B2|A dohányzás veszélyezteti az egészséget.|Smoking endangers health.
megszűnik|v|to cease; to close down|B2|A fájdalom lassan megszűnt.|The pain slowly ceased.
keveredik|v|to get mixed {valamivel}; to get involved {valamibe}|B2|Az olaj nem keveredik a vízzel.|Oil does not mix with water.
tanítás|n|teaching; classes|A2|A tanítás nyolckor kezdődik.|Classes begin at eight.
letelepedik|v|to settle (in a place) {valahol}|B1|A dédszüleim Amerikában telepedtek le.|My great-grandparents settled in America.
ipari|adj|industrial|B2|Miskolc régi ipari város.|Miskolc is an old industrial city.
képernyő|n|screen|A2|Egész nap a képernyőt nézem.|I look at the screen all day.
messzire|adv|far; a long way|B1|A toronyból messzire lehet látni.|You can see far from the tower.
kivándorol|v|to emigrate {valahova}|B1|A nagyapám kivándorolt Kanadába.|My grandfather emigrated to Canada.
osztozik|v|to share in {valamiben}; to share (between them) {valamin}|B2|Osztozom az örömödben.|I share in your joy.
bejelentkezik|v|to log in {valahova}; to register; to check in (at a hotel) {valahova}; to book an appointment {valakihez}|B1|Bejelentkeztem a fogorvoshoz.|I've booked an appointment with the dentist.
érettségizik|v|to take the school-leaving exam {valamiből}|B1|A fiam idén érettségizik.|My son takes his school-leaving exam this year.
emberiség|n|humankind; humanity|B2|Az írás az emberiség nagy találmánya.|Writing is a great invention of humankind.
zenél|v|to play music|A2|A családban mindenki zenél.|Everyone in the family plays music.
vizsgázik|v|to take an exam {valamiből}|A2|Holnap történelemből vizsgázom.|I have a history exam tomorrow.
időzítés|n|timing|B2|Tökéletes volt az időzítés.|The timing was perfect.
megszeret|v|to come to love; to grow fond of|B1|Hamar megszerettem ezt a várost.|I soon came to love this town.
sütő|n|oven|A2|A csirke már a sütőben van.|The chicken is already in the oven.
házastárs|n|spouse|A2|A házastársam magyar állampolgár.|My spouse is a Hungarian citizen.
napvilág|n|daylight|B2|Napvilágnál más a színe.|Its colour is different by daylight.
mellékel|v|to enclose (a document) {valamit, valamihez}; to attach {valamit, valamihez}|B1|Mellékelem az önéletrajzomat.|I enclose my CV.
ugyanígy|adv|in this same way|B1|Én is ugyanígy csinálom.|I do it in this same way too.
szerb|adj|Serbian|A2|Szerb iskolába jártam.|I went to a Serbian school.
beépít|v|to build in {valamit, valamibe}|B2|Beépítettünk egy új szekrényt.|We built in a new wardrobe.
átutal|v|to transfer (money) {valamit, valakinek}|B1|Holnap átutalom a pénzt.|I'll transfer the money tomorrow.
uralkodó|n|ruler; monarch|B2|Mátyás híres uralkodó volt.|Matthias was a famous ruler.
háromszor|adv|three times|A1|Háromszor voltam Magyarországon.|I have been to Hungary three times.
fertőz|v|to infect; to be contagious|B2|Ez a vírus könnyen fertőz.|This virus is highly contagious.
felpróbál|v|to try on|A2|Felpróbálhatom ezt a kabátot?|May I try on this coat?
körülötte|pron|around him; around her; around it|B1|Mindig sok barát van körülötte.|There are always many friends around her.
jobbulást|phr|get well soon|A2|Jobbulást kívánok!|Get well soon!
terrorizmus|n|terrorism|B2|Az országok együtt küzdenek a terrorizmus ellen.|The countries are fighting terrorism together.
tapsol|v|to clap; to applaud {valakinek}|B1|A közönség sokáig tapsolt.|The audience applauded for a long time.
megrendel|v|to order; to place an order for|B1|Megrendeltük a tortát.|We've ordered the cake.
gólya|n|stork; [informal] first-year student|B1|Tavasszal visszajönnek a gólyák.|The storks come back in spring.
jelentkező|n|applicant; candidate|B1|Sok jelentkező volt az állásra.|There were many applicants for the job.
após|n|father-in-law|A2|Az apósom szőlőt termeszt.|My father-in-law grows grapes.
pletyka|n|gossip; rumour|B1|Ez csak pletyka.|That is only gossip.
megsüt|v|to bake; to roast; to fry (until done)|A2|Megsütöttem a csirkét.|I've roasted the chicken.
törölköző|n|towel (also spelt törülköző)|A2|Kérhetek egy tiszta törölközőt?|May I have a clean towel?
műszak|n|shift (at work)|B1|Éjszakai műszakban dolgozom.|I work the night shift.
telt|adj|full; plump|B2|Telt ház volt a színházban.|There was a full house at the theatre.
kártyázik|v|to play cards {valakivel}|A2|Vacsora után kártyáztunk.|We played cards after dinner.
törékeny|adj|fragile|B1|Vigyázz, a csomag törékeny!|Careful, the parcel is fragile.
terít|v|to lay the table; to spread|A2|Hat főre terítek.|I'm laying the table for six.
ás|v|to dig|B1|A kertben gödröt ások.|I am digging a hole in the garden.
tonna|n|tonne; metric ton|B1|A teherautó tíz tonnát bír.|The lorry can carry ten tonnes.
megtalálható|adj|to be found {valahol}|B1|A cím megtalálható a honlapon.|The address is to be found on the website.
valahova|adv|to somewhere|A2|Menjünk el valahova!|Let us go somewhere.
csakhogy|conj|only; but the thing is|B2|Mennék, csakhogy nincs időm.|I would go, only I have no time.
leáll|v|to stop; to shut down|B1|Leállt a motor.|The engine has stopped.
elmosogat|v|to do the washing-up; to do the dishes|A2|Vacsora után elmosogatok.|I'll do the washing-up after dinner.
hetven|num|seventy|A1|Hetven kiló vagyok.|I weigh seventy kilos.
forr|v|to boil; to be boiling|A2|Forr a víz.|The water is boiling.
cseresznye|n|cherry|A2|Júniusban érik a cseresznye.|Cherries ripen in June.
zseni|n|genius|B1|Te egy zseni vagy!|You are a genius!
porszívózik|v|to vacuum|A2|Hetente egyszer porszívózom.|I vacuum once a week.
átver|v|[informal] to trick; [informal] to con|B2|Az eladó átvert minket.|The seller tricked us.
tolmács|n|interpreter|B1|Nincs szükségem tolmácsra.|I do not need an interpreter.
tizenkettő|num|twelve (standing alone)|A1|Kétszer hat tizenkettő.|Two times six is twelve.
másrészről|adv|on the other hand|B2|Másrészről igaza is van.|On the other hand, he is right too.
szeles|adj|windy|A2|Ma szeles idő van.|The weather is windy today.
legutóbb|adv|last time; most recently|B1|Legutóbb tavaly jártam ott.|The last time I was there was last year.
hazai|adj|domestic (of one's own country); home-grown; home (of a team)|B1|Hazai gyümölcsöt veszek.|I buy home-grown fruit.
konzul|n|consul|A2|A konzul a családomról kérdezett.|The consul asked about my family.
megjegyzés|n|remark; note; comment|B1|Lenne egy megjegyzésem.|I have one remark.
hajlamos|adj|inclined {valamire}; prone {valamire}|B2|Hajlamos vagyok a megfázásra.|I am inclined to catch colds.
kijavít|v|to correct; to put right|A2|Kérem, javítsa ki a hibáimat!|Please correct my mistakes.
borotválkozik|v|to shave|A2|Apám minden reggel borotválkozik.|My father shaves every morning.
hegedű|n|violin|A2|A lányom hegedűt kapott.|My daughter has been given a violin.
kényelem|n|comfort|B1|Nekem a kényelem a legfontosabb.|Comfort is the most important thing for me.
környező|adj|surrounding; neighbouring|B2|A környező falvakban is élnek magyarok.|Hungarians live in the surrounding villages too.
ahonnan|adv|from where (relative)|A2|Ez az a falu, ahonnan a családom származik.|This is the village that my family comes from.
izgat|v|to excite; to intrigue; to worry|B2|Nagyon izgat ez a kérdés.|This question really intrigues me.
fésülködik|v|to comb one's hair|A2|A tükör előtt fésülködöm.|I comb my hair in front of the mirror.
fontosság|n|importance|B2|Tisztában vagyok az ügy fontosságával.|I am aware of the importance of the matter.
mindvégig|adv|all along; to the end|B2|Mindvégig tudtam az igazat.|I knew the truth all along.
háromnegyed|num|three quarters; quarter to (the hour named)|A1|Háromnegyed ötkor végzek.|I finish at a quarter to five.
ellátás|n|care; provision; board (meals)|B2|A kórházban jó ellátást kaptam.|I received good care in the hospital.
lejárt|adj|expired|B1|Lejárt útlevéllel nem lehet utazni.|You cannot travel with an expired passport.
kertészkedik|v|to do the gardening|A2|A szabadidőmben kertészkedem.|I do gardening in my free time.
rakás|n|pile; heap|B2|Egy rakás fa van az udvaron.|There is a pile of wood in the yard.
lakcím|n|home address|A1|Megváltozott a lakcímem.|My home address has changed.
túrázik|v|to hike; to go trekking|A2|Ősszel a Mátrában túráztunk.|In autumn we hiked in the Mátra.
nagyszabású|adj|large-scale|B2|Nagyszabású felújítás kezdődött.|A large-scale renovation has begun.
gitározik|v|to play the guitar|A2|Tíz éve gitározom.|I've been playing the guitar for ten years.
megkötöz|v|to tie up|B2|A rablók megkötözték az őrt.|The robbers tied up the guard.
huny|v|to close (one's eyes)|B2|A főnök szemet hunyt a késés felett.|The boss turned a blind eye to the delay.
hajadon|adj|unmarried (of a woman)|A2|A családi állapotom hajadon.|My marital status is single.
nőtlen|adj|unmarried (of a man)|A2|Az öcsém még nőtlen.|My younger brother is still unmarried.
pék|n|baker|A2|A pék hajnalban kel.|The baker gets up at dawn.
szégyell|v|to be ashamed of|B1|Szégyellem a hibámat.|I am ashamed of my mistake.
korcsolyázik|v|to skate|A2|Tudsz korcsolyázni?|Can you skate?
fon|v|to braid; to spin (yarn)|B2|A lányok koszorút fonnak.|The girls are braiding a wreath.
erőforrás|n|resource|B2|A víz fontos erőforrás.|Water is an important resource.
`;
