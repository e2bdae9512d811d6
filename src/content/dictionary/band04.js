export default `
kint|adv|outside||Kint hideg van.|It is cold outside.
zuhan|v|to plunge; to fall
törik|v|to break; to get broken||Az üveg könnyen törik.|Glass breaks easily.
folyamat|n|process
árul|v|to sell; to have for sale||A piacon mézet is árulnak.|They sell honey at the market too.
nehezen|adv|with difficulty
kíváncsi|adj|curious||Kíváncsi vagyok a véleményedre.|I am curious to hear your opinion.
gratulál|v|to congratulate||Gratulálok a vizsgához!|Congratulations on the exam!
nekik|pron|to them; for them
bocsát|v|to let go; to issue
lemond|v|to cancel; to resign; to give up||Le kell mondanom a találkozót.|I have to cancel the meeting.
fa|n|tree; wood||Üljünk a fa alá!|Let's sit under the tree!
bárcsak|part|if only||Bárcsak itt lennél!|If only you were here!
sajtó|n|the press
táncol|v|to dance||Egész este táncoltunk.|We danced all evening.
sorol|v|to list; to classify||A magyart a finnugor nyelvek közé sorolják.|Hungarian is classed among the Finno-Ugric languages.
doboz|n|box||Mi van a dobozban?|What is in the box?
negyedik|num|fourth
tanulmány|n|study; essay
kölcsön|n|loan||Kölcsönt vettünk fel a házra.|We took out a loan for the house.
szavazás|n|voting
lő|v|to shoot
adó|n|tax; transmitter||Hol fizet adót?|Where do you pay tax?
bemegy|v|to go in||Bemegyek a boltba tejért.|I'll go into the shop for some milk.
helyszín|n|scene; venue
merre|adv|which way||Merre van a kijárat?|Which way is the exit?
piros|adj|red||A magyar zászló piros, fehér, zöld.|The Hungarian flag is red, white and green.
előtte|pron|in front of him, her or it; beforehand
hős|n|hero||Ma a forradalom hőseire emlékezünk.|Today we remember the heroes of the revolution.
mindegyik|pron|each; every one||Mindegyik szobában van tévé.|There is a TV in each room.
normális|adj|normal||Normális, ha izgulsz.|It is normal to be nervous.
sétál|v|to go for a walk; to stroll||Ebéd után a parkban sétálunk.|After lunch we stroll in the park.
itthon|adv|at home (here)||Ma egész nap itthon vagyok.|I am here at home all day today.
készülék|n|appliance; device
bűncselekmény|n|crime; offence
karácsony|n|Christmas||Karácsonykor együtt van a család.|At Christmas the family is together.
felejt|v|to forget; to be forgetful
fénykép|n|photograph||Két fénykép kell a kérelemhez.|Two photographs are needed for the application.
közte|pron|between it (and something); among them
ég|v|to burn; to be on (of a light)||A konyhában ég a villany.|The light is on in the kitchen.
harc|n|fight; struggle
bizalom|n|trust||Köszönöm a bizalmát.|Thank you for your trust.
szar|n|[vulgar] shit
csoda|n|miracle; wonder||Nem csoda, hogy fáradt vagy.|No wonder you are tired.
meglepetés|n|surprise||Van egy meglepetésem számodra.|I have a surprise for you.
évforduló|n|anniversary||Ma van a házassági évfordulónk.|Today is our wedding anniversary.
kísér|v|to accompany||Az állomásig kísérlek.|I'll walk you as far as the station.
egyesület|n|association; club
vörös|adj|deep red; red (of hair or wine)||A húgomnak vörös haja van.|My younger sister has red hair.
úszik|v|to swim||Nyáron sokat úszunk a Balatonban.|In summer we swim a lot in Lake Balaton.
mire|conj|by the time that; for what; onto what
ezután|adv|after this; from now on||Mi történt ezután?|What happened after this?
patkány|n|rat
elkap|v|to catch; to snatch
sikeres|adj|successful||Sikeres vizsgát tett.|She passed the exam.
pihen|v|to rest||Vasárnap egész nap pihenek.|On Sunday I rest all day.
érdekében|postp|for the sake of; in order to
önt|v|to pour||Tejet öntök a kávéba.|I pour milk into the coffee.
hajnal|n|dawn||Hajnalban indul a gépünk.|Our plane leaves at dawn.
elégedett|adj|satisfied||Elégedett vagyok a munkámmal.|I am satisfied with my job.
megoszt|v|to share||Megosztom veled a receptet.|I'll share the recipe with you.
sír|v|to cry; to weep||Miért sír a baba?|Why is the baby crying?
igény|n|demand; claim
állampolgár|n|citizen||A dédapám magyar állampolgár volt.|My great-grandfather was a Hungarian citizen.
regény|n|novel||Most egy történelmi regényt olvasok.|I am reading a historical novel now.
rak|v|to put; to stack||A polcra rakom a könyveket.|I'm putting the books on the shelf.
közötti|adj|between
nyom|v|to press; to weigh||Hány kilót nyom a bőrönd?|How many kilos does the suitcase weigh?
telik|v|to pass (of time); to fill up||Hogy telt a hétvége?|How was the weekend?
szakma|n|trade; profession||Mi a szakmája?|What is your trade?
szét|prefix|apart; in all directions||Szétszedtem az órát.|I took the clock apart.
rosszul|adv|badly; unwell||Rosszul érzem magam.|I feel unwell.
jelentőség|n|significance
hangos|adj|loud||Túl hangos a zene.|The music is too loud.
dühös|adj|furious; angry||Dühös voltam magamra.|I was angry with myself.
ló|n|horse||Ültél már lovon?|Have you ever sat on a horse?
kivesz|v|to take out; to rent (a flat)||Kivettem a tejet a hűtőből.|I took the milk out of the fridge.
műsor|n|programme; show||Nyolckor kezdődik a műsor.|The programme starts at eight.
február|n|February||A február a legrövidebb hónap.|February is the shortest month.
kérelem|n|application; request||Tavaly adtam be a kérelmet.|I handed in the application last year.
együttműködés|n|cooperation
aha|interj|uh-huh; I see
hord|v|to wear; to carry||Télen sapkát hordok.|I wear a hat in winter.
hideg|adj|cold||Hideg a kezed.|Your hands are cold.
bolt|n|shop||Leugrom a boltba.|I am popping down to the shop.
kapitány|n|captain
amennyi|pron|as much as; as many as
politikus|n|politician
költ|v|to spend (money)||Sokat költök könyvekre.|I spend a lot on books.
fent|adv|up; upstairs; above||A hálószoba fent van.|The bedroom is upstairs.
kurva|n|[vulgar] whore; [vulgar] fucking (for emphasis)
mintegy|part|about; as it were
kulturális|adj|cultural
intézmény|n|institution
szerelmes|adj|in love||Péter szerelmes Annába.|Péter is in love with Anna.
csütörtök|n|Thursday||Csütörtökön van a nyelvóra.|The language lesson is on Thursday.
lefoglal|v|to reserve; to keep busy; to seize||Lefoglaltam a szállást.|I've booked the accommodation.
vicc|n|joke||Nem értem a viccet.|I don't get the joke.
emberi|adj|human
viszonylag|adv|relatively
cipő|n|shoe; pair of shoes||Vedd le a cipődet!|Take off your shoes!
támadás|n|attack
északi|adj|northern||A Balaton északi partján nyaralunk.|We spend our holidays on the northern shore of Lake Balaton.
fest|v|to paint||Fehérre festjük a falat.|We're painting the wall white.
úgyis|adv|anyway; in any case||Elviszlek, úgyis arra megyek.|I will give you a lift; I am going that way anyway.
személyiség|n|personality
gyilkosság|n|murder
térkép|n|map||Meg tudná mutatni a térképen?|Could you show me on the map?
sokat|adv|a lot
kutatás|n|research; search
átmegy|v|to cross; to go over; to pass (an exam)||Átmegyünk a hídon.|We're crossing the bridge.
látható|adj|visible
mostanában|adv|lately; these days||Mostanában sokat dolgozom.|I have been working a lot lately.
környezet|n|environment; surroundings
partner|n|partner
töröl|v|to wipe; to delete; to cancel||Törölték a járatot.|The flight has been cancelled.
speciális|adj|special
létrehoz|v|to create; to establish||Létrehoztak egy egyesületet.|They set up an association.
vaj|n|butter||Elfogyott a vaj.|We have run out of butter.
oszt|v|to divide; to share out||Négy részre osztom a tortát.|I'm dividing the cake into four.
belső|adj|inner; internal
szólít|v|to address; to call (by name)||Szólítson Péternek!|Call me Péter.
éhes|adj|hungry||Éhesek a gyerekek.|The children are hungry.
fül|n|ear||Fázik a fülem.|My ears are cold.
húg|n|younger sister||A húgom most érettségizik.|My younger sister is taking her school-leaving exams now.
szenved|v|to suffer
manapság|adv|nowadays||Manapság kevesen írnak levelet.|Few people write letters nowadays.
ártatlan|adj|innocent||Kiderült, hogy ártatlan.|It turned out that he was innocent.
azonos|adj|identical
megbeszél|v|to discuss; to agree on||Megbeszélem a feleségemmel.|I'll discuss it with my wife.
szerencsés|adj|lucky||Szerencsés ember vagy.|You are a lucky person.
egyszerűen|adv|simply
egység|n|unit; unity
reggelizik|v|to have breakfast||Hétkor reggelizünk.|We have breakfast at seven.
kényelmes|adj|comfortable||Kényelmes ez a fotel.|This armchair is comfortable.
idegen|adj|foreign; strange; unfamiliar||Milyen idegen nyelven beszél?|What foreign language do you speak?
extra|adj|extra
tej|n|milk||Tejjel iszod a kávét?|Do you take your coffee with milk?
megváltozik|v|to change (completely); to become different||Megváltozott a lakcímem.|My address has changed.
ebédel|v|to have lunch||Ma étteremben ebédelünk.|We're having lunch in a restaurant today.
hitel|n|credit; loan
nappal|adv|by day||Nappal meleg van, éjjel hideg.|It is warm by day and cold at night.
szolgálat|n|service; duty
körülmény|n|circumstance
ideiglenes|adj|temporary||Ez csak ideiglenes cím.|This is only a temporary address.
megváltoztat|v|to change (something)||Megváltoztatta a nevét.|He changed his name.
rád|pron|onto you; [informal] at you
időben|adv|in time; on time||Időben odaértünk.|We got there in time.
keret|n|frame
őriz|v|to guard; to preserve||Ma is őrzöm a nagyapám leveleit.|I still keep my grandfather's letters.
álmodik|v|to dream||A tengerről álmodtam.|I dreamt about the sea.
vacsorázik|v|to have dinner||A család együtt vacsorázik.|The family has dinner together.
ettől|pron|from this
megenged|v|to allow; to permit||Engedje meg, hogy bemutatkozzam!|Allow me to introduce myself.
biztosítás|n|insurance||Van biztosítása?|Do you have insurance?
nemrégiben|adv|recently
igazol|v|to certify; to prove; to justify||Ez az okirat igazolja a származásomat.|This document proves my descent.
szabad|v|to be allowed||Itt nem szabad parkolni.|Parking is not allowed here.
általános|adj|general
takarít|v|to clean; to tidy up||Szombat délelőtt takarítok.|I do the cleaning on Saturday morning.
költő|n|poet||Petőfi a kedvenc költőm.|Petőfi is my favourite poet.
kölyök|n|kid; pup; cub
hal|v|to die; to be dying
régió|n|region
kínai|adj|Chinese
ellik|v|to give birth (of an animal)
lét|n|existence
jármű|n|vehicle
példány|n|copy (of a document or book); specimen||Két példányban írja alá!|Sign two copies.
elveszt|v|to lose (something or someone)
zár|n|lock||Ki kell cserélni a zárat.|The lock needs changing.
zajlik|v|to take place; to go on
szenátor|n|senator
sziget|n|island||Ezen a szigeten nincsenek autók.|There are no cars on this island.
mérnök|n|engineer||Mérnökként dolgozom.|I work as an engineer.
étterem|n|restaurant||Tudsz egy jó éttermet a közelben?|Do you know a good restaurant nearby?
repülőtér|n|airport||Kimegyek eléd a repülőtérre.|I will meet you at the airport.
énekes|n|singer
taxi|n|taxi||Hívna nekem egy taxit?|Would you call me a taxi?
reagál|v|to react
hogyne|interj|of course; certainly||Hogyne, máris hozom.|Certainly, I will bring it at once.
ebéd|n|lunch||Mi lesz ebédre?|What is for lunch?
kihagy|v|to leave out; to miss||Kihagytál egy betűt.|You left out a letter.
ügynök|n|agent
eldönt|v|to decide (a question); to settle||Még nem döntöttem el, hová megyek.|I haven't decided yet where I'm going.
visszaad|v|to give back||Holnap visszaadom a könyvedet.|I'll give your book back tomorrow.
akadály|n|obstacle
miről|pron|about what
egyenesen|adv|straight; straight on||Menjen tovább egyenesen!|Carry straight on.
nyak|n|neck||Sálat kötött a nyakába.|She tied a scarf round her neck.
roma|adj|Roma; Romani
templom|n|church; temple||Vasárnap templomba járunk.|We go to church on Sundays.
felismer|v|to recognise; to realise||Felismertem a hangodat.|I recognised your voice.
ugrik|v|to jump||A béka a vízbe ugrott.|The frog jumped into the water.
gyilkos|adj|murderous; deadly
magyar|adj|Hungarian||A nagyapám magyar volt.|My grandfather was Hungarian.
dokumentum|n|document
vírus|n|virus
kamera|n|camera (film or video)
harcol|v|to fight
park|n|park||Reggelente a parkban futok.|I run in the park in the mornings.
ideges|adj|nervous; irritated||Vizsga előtt mindig ideges vagyok.|I am always nervous before an exam.
büntetés|n|punishment; fine||Büntetést kellett fizetnem.|I had to pay a fine.
aggodalom|n|worry
elmesél|v|to tell (a whole story)||Elmesélem a családom történetét.|I'll tell you my family's story.
meghallgat|v|to listen to (to the end); to hear out||Meghallgattuk a híreket.|We listened to the news.
érvényes|adj|valid||Meddig érvényes az útlevele?|Until when is your passport valid?
csőd|n|bankruptcy
rádió|n|radio||Vezetés közben rádiót hallgatok.|I listen to the radio while driving.
kifejez|v|to express||Nehezen fejezem ki magam.|I find it hard to express myself.
brit|adj|British
női|adj|women's; female||Hol találom a női cipőket?|Where can I find the women's shoes?
sürgős|adj|urgent||Sürgős ügyben telefonálok.|I am calling about an urgent matter.
lefekszik|v|to go to bed; to lie down||Tízkor fekszem le.|I go to bed at ten.
kifejezés|n|expression; phrase||Ezt a kifejezést nem ismerem.|I do not know this expression.
táska|n|bag||Nehéz a táskám.|My bag is heavy.
közigazgatás|n|public administration
állomás|n|station||Kikísérlek az állomásra.|I will see you to the station.
szokás|n|custom; habit||Nálunk ez a szokás.|This is the custom where we live.
ülés|n|seat; session; sitting
csinos|adj|pretty; smart||Csinos vagy ebben a ruhában.|You look pretty in this dress.
leír|v|to write down; to describe||Írja le a nevét, kérem!|Write down your name, please.
fenyeget|v|to threaten
késik|v|to be late||A vonat tíz percet késik.|The train is ten minutes late.
hadsereg|n|army
megbocsát|v|to forgive||Bocsásson meg a késésért!|Forgive me for being late.
izgalmas|adj|exciting||Izgalmas meccset láttunk.|We saw an exciting match.
dolgozó|n|worker; employee
bőr|n|skin; leather||Ez a táska bőrből készült.|This bag is made of leather.
időpont|n|appointment; time and date||Időpontot szeretnék foglalni.|I would like to book an appointment.
megír|v|to write (to the end)||Megírtam az önéletrajzomat.|I've written my CV.
országos|adj|nationwide
feltesz|v|to put up; to pose (a question); to suppose||Felteszek néhány kérdést.|I'll ask a few questions.
tábla|n|sign; board; bar (of chocolate)||Mi van a táblára írva?|What is written on the sign?
zöld|adj|green||Zöld a lámpa, mehetünk.|The light is green; we can go.
elutasít|v|to reject; to refuse
járat|n|service (bus, flight); passage||Törölték a londoni járatot.|The London flight has been cancelled.
másnap|adv|the next day||Másnap továbbutaztunk.|The next day we travelled on.
arány|n|proportion
csendes|adj|quiet||Csendes szobát szeretnék.|I would like a quiet room.
őrült|adj|mad; crazy
mozog|v|to move; to exercise||Többet kellene mozognom.|I ought to exercise more.
véletlenül|adv|by accident; by chance||Véletlenül kitöröltem az üzenetet.|I deleted the message by accident.
vonal|n|line||Megszakadt a vonal.|The line has gone dead.
miatta|pron|because of him, her or it
kellemes|adj|pleasant||Kellemes ünnepeket!|Happy holidays!
eső|n|rain||Elállt az eső.|The rain has stopped.
csillag|n|star||Ma este látszanak a csillagok.|The stars are visible tonight.
közeli|adj|nearby; close||Egy közeli faluban laknak.|They live in a nearby village.
hazamegy|v|to go home||Munka után hazamegyek.|I go home after work.
megvesz|v|to buy (a particular thing)||Megvettem a jegyeket.|I've bought the tickets.
mentő|n|ambulance; paramedic||Hívják a mentőket!|Call an ambulance!
meddig|adv|until when; how long; how far||Meddig maradtok?|How long are you staying?
növekedés|n|growth
fejlesztés|n|development
állami|adj|state; state-run
máshol|adv|elsewhere||Máshol olcsóbb.|It is cheaper elsewhere.
nyomozás|n|investigation
regisztrál|v|to register; to sign up||Először regisztrálni kell a honlapon.|First you have to register on the website.
legfeljebb|adv|at most||Legfeljebb egy órát maradok.|I will stay an hour at most.
üveg|n|bottle; glass (the material)||Hoztam egy üveg bort.|I have brought a bottle of wine.
legközelebb|adv|next time; nearest||Legközelebb én fizetek.|Next time I will pay.
indiai|adj|Indian
általa|pron|by him, her or it
íz|n|taste; flavour||Milyen az íze?|What does it taste like?
gyakori|adj|frequent; common||A Nagy gyakori vezetéknév.|Nagy is a common surname.
idejön|v|to come here||Gyere ide!|Come here.
osztrák|adj|Austrian
felkel|v|to get up||Korán felkelek, mert sok a dolgom.|I get up early because I have a lot to do.
kinyit|v|to open (up)||Kinyithatom az ablakot?|May I open the window?
teljesít|v|to fulfil; to perform||Minden feltételt teljesítettem.|I've met every condition.
felhasználó|n|user
valamennyi|pron|all; some amount
bonyolult|adj|complicated||Ez a szabály kicsit bonyolult.|This rule is a little complicated.
aranyos|adj|sweet; cute||De aranyos ez a kiscica!|How sweet this kitten is!
határozat|n|official decision; resolution||Megkaptam a határozatot.|I have received the decision.
nyomtat|v|to print||Hol tudok nyomtatni?|Where can I print?
megegyezik|v|to come to an agreement; to be identical||Megegyeztünk az árban.|We agreed on the price.
távozik|v|to leave; to depart||A vendégek éjfélkor távoztak.|The guests left at midnight.
kimegy|v|to go out||Kimegyünk a kertbe.|We're going out into the garden.
kő|n|stone||A ház kőből épült.|The house is built of stone.
kitölt|v|to fill in; to pour out||Kérem, töltse ki a nyomtatványt!|Please fill in the form.
meglátogat|v|to visit||Vasárnap meglátogatjuk a nagyszüleinket.|On Sunday we're visiting our grandparents.
intézet|n|institute
villamos|n|tram||Szálljon fel a négyes villamosra!|Get on the number four tram.
egészségügyi|adj|health; medical
szellem|n|ghost; spirit
hálás|adj|grateful||Hálás vagyok a segítségért.|I am grateful for the help.
ebből|pron|out of this; from this
meggyőz|v|to convince; to persuade||Meggyőztél, veled megyek.|You've convinced me, I'll go with you.
főiskola|n|college
kijön|v|to come out; to get along||Jól kijövök a kollégáimmal.|I get along well with my colleagues.
öcs|n|younger brother||Az öcsém még iskolába jár.|My younger brother still goes to school.
élmény|n|experience (something lived through)||Nagy élmény volt az utazás.|The journey was a great experience.
csúcs|n|peak; summit; record
bemutatkozik|v|to introduce oneself||Szeretnék bemutatkozni.|I'd like to introduce myself.
szeretet|n|love; affection||Szeretettel gondolok rátok.|I think of you all with love.
felirat|n|inscription; subtitle||Magyar felirattal nézem a filmet.|I am watching the film with Hungarian subtitles.
lakó|n|resident
felmegy|v|to go up||Felmegyünk a várba.|We're going up to the castle.
színésznő|n|actress
keleti|adj|eastern||Az ország keleti részén születtem.|I was born in the eastern part of the country.
hús|n|meat||Nem eszem húst.|I do not eat meat.
motor|n|engine; motorbike
kiállít|v|to issue (a document); to exhibit||Hol állították ki az útlevelét?|Where was your passport issued?
rajzol|v|to draw||A kislány egy házat rajzol.|The little girl is drawing a house.
titeket|pron|you (as the object, several people)||Várunk titeket!|We are waiting for you!
sziasztok|interj|hi; bye (to several people, informal)||Sziasztok, gyerekek!|Hi, children!
kereskedelmi|adj|commercial
tanú|n|witness||A bátyám volt a tanú az esküvőn.|My elder brother was the witness at the wedding.
parancs|n|order; command
üdv|interj|greetings; hi
hegy|n|mountain; hill; tip||A Kékes az ország legmagasabb hegye.|Kékes is the country's highest mountain.
egyfajta|pron|a kind of
verzió|n|version
erdő|n|forest||Gombát szedtünk az erdőben.|We picked mushrooms in the forest.
fényképez|v|to photograph||Szeretek madarakat fényképezni.|I like photographing birds.
ígéret|n|promise||Betartotta az ígéretét.|He kept his promise.
tiéd|pron|[informal] yours||A tiéd ez a toll?|Is this pen yours?
ugyanolyan|pron|the same kind of; just as||Ugyanolyan magas, mint az apja.|He is just as tall as his father.
pálya|n|track; pitch; career
alapítvány|n|foundation
szer|n|substance; remedy
lehet|v|to be possible; to be allowed||Itt lehet kártyával fizetni?|Is it possible to pay by card here?
mérges|adj|angry; poisonous||Ne légy mérges rám!|Don't be angry with me!
eladás|n|sale
pozíció|n|position
gól|n|goal (scored)
lyuk|n|hole||Lyuk van a zsebemen.|There is a hole in my pocket.
sárga|adj|yellow||Budapesten sárgák a villamosok.|The trams in Budapest are yellow.
kutat|v|to research; to search||A családom történetét kutatom.|I'm researching my family's history.
alapvető|adj|basic; fundamental
eredeti|adj|original||Az eredeti példányt visszakapja.|You will get the original copy back.
forradalom|n|revolution||A forradalom 1956. október 23-án tört ki.|The revolution broke out on 23 October 1956.
illik|v|to suit; to be proper||Ez a sál illik a kabátodhoz.|This scarf goes with your coat.
pozitív|adj|positive
tea|n|tea||Citrommal kérem a teát.|I would like my tea with lemon.
születés|n|birth||A fiam születése után költöztünk ide.|We moved here after my son's birth.
mindazonáltal|adv|nevertheless
terhes|adj|pregnant; burdensome||A nővérem terhes.|My elder sister is pregnant.
részeg|adj|drunk||A sofőr részeg volt.|The driver was drunk.
kerület|n|district (of a city); perimeter||Budapestnek huszonhárom kerülete van.|Budapest has twenty-three districts.
klasszikus|adj|classical; classic
különbözik|v|to differ||A magyar nagyon különbözik az angoltól.|Hungarian differs a lot from English.
alkalmazás|n|app; application; employment
felajánl|v|to offer; to volunteer||Felajánlotta a segítségét.|She offered her help.
tükör|n|mirror||Nézz a tükörbe!|Look in the mirror!
zsaru|n|cop (slang)
szék|n|chair||Hozok még egy széket.|I will bring one more chair.
felad|v|to give up; to post (a letter)||Szeretnék feladni egy csomagot.|I'd like to post a parcel.
temető|n|cemetery||A dédszüleim ebben a temetőben nyugszanak.|My great-grandparents rest in this cemetery.
alak|n|shape; figure; form (of a word)
tartózkodik|v|to stay (in a place); to reside; to abstain||Mióta tartózkodik Magyarországon?|How long have you been staying in Hungary?
kapcsol|v|to switch; to connect
nép|n|people; nation||Minden népnek megvannak a szokásai.|Every people has its own customs.
tilos|adj|forbidden||Itt tilos a dohányzás.|Smoking is forbidden here.
nyilvánvaló|adj|obvious
elküld|v|to send (off); to send away||Elküldtem az iratokat.|I've sent off the documents.
elv|n|principle
fiók|n|drawer; branch; account
típus|n|type
sose|adv|[informal] never
ismétel|v|to repeat||Este az új szavakat ismételjük.|In the evening we go over the new words.
virág|n|flower||Virágot vittem anyámnak.|I took my mother flowers.
november|n|November||Novemberben gyakori a köd.|Fog is common in November.
hátra|adv|backwards; to the back||Lépjen hátra!|Step back.
fajta|n|kind; sort; breed||Milyen fajta kutyád van?|What breed of dog do you have?
megkeres|v|to look for and find; to contact||Megkeresem a szót a szótárban.|I'll look the word up in the dictionary.
idéz|v|to quote; to summon
professzor|n|professor
délelőtt|n|morning (from about nine until noon); in the morning||Délelőtt dolgozom.|I work in the morning.
konyha|n|kitchen; cuisine||A konyhában reggelizünk.|We have breakfast in the kitchen.
ügyes|adj|skilful; clever||Ügyes szerelőt keresek.|I am looking for a skilful mechanic.
kizárólag|adv|exclusively
használat|n|use
halász|n|fisherman
nálunk|pron|at our place; in our country||Nálunk hétkor van a vacsora.|At our place dinner is at seven.
bor|n|wine||Egri bort ittunk.|We drank wine from Eger.
támad|v|to attack; to arise
ujj|n|finger; toe; sleeve||Elvágtam az ujjam.|I have cut my finger.
abba|pron|into that
sima|adj|smooth; plain||Sima joghurtot kérek.|I would like plain yoghurt.
befolyásol|v|to influence
szoros|adj|tight; close
rendező|n|director (of a film or play)
vágyik|v|to long for||Egy kis nyugalomra vágyom.|I long for a little peace.
kés|n|knife||Ez a kés nem vág.|This knife does not cut.
állítólag|adv|allegedly
valamelyik|pron|one of them; one or other||Valamelyik nap felhívlak.|I will call you one of these days.
meglepő|adj|surprising
orr|n|nose||Folyik az orrom.|My nose is running.
terem|n|hall; room||Melyik teremben lesz a vizsga?|Which room will the exam be in?
póló|n|T-shirt||Nyáron pólóban járok.|In summer I wear a T-shirt.
nevet|v|to laugh||Sokat nevettünk a viccen.|We laughed a lot at the joke.
szemét|n|rubbish||Levinnéd a szemetet?|Would you take the rubbish down?
játékos|n|player
nyugati|adj|western||Sopron a nyugati határ közelében van.|Sopron is near the western border.
stratégia|n|strategy
otthon|adv|at home||Otthon magyarul beszélünk.|We speak Hungarian at home.
fasz|n|[vulgar] dick
olaj|n|oil||Forró olajban sütjük.|We fry it in hot oil.
növel|v|to increase (something)
csaj|n|girl; chick (slang)
hozzám|pron|to me; to my place
bármelyik|pron|any; either; whichever||Bármelyik nap jó nekem.|Any day is fine for me.
ugyanúgy|adv|in the same way||Ugyanúgy főzöm, ahogy anyám.|I cook it the same way as my mother.
előzetes|adj|preliminary
következmény|n|consequence
narancs|n|orange
fogalmaz|v|to phrase; to draft
hátha|part|in case; maybe (hopefully)||Kérdezd meg, hátha tudja!|Ask him, maybe he knows!
édesanya|n|mother (respectful)||Édesanyámtól tanultam magyarul.|I learnt Hungarian from my mother.
tudományos|adj|scientific
robot|n|robot
fölött|postp|above; over||Repülő száll a város fölött.|A plane is flying over the town.
sebesség|n|speed
készen|adv|ready; finished
apró|adj|tiny||Nem látom az apró betűket.|I cannot see the tiny letters.
generáció|n|generation
anyuka|n|mummy; mother
nehogy|conj|so that … not; mind you don't||Siess, nehogy elkéss!|Hurry, so that you are not late!
magányos|adj|lonely||Eleinte magányos voltam a városban.|At first I was lonely in the city.
kimond|v|to pronounce; to say out loud||Nehéz kimondani ezt a szót.|This word is hard to pronounce.
egészséges|adj|healthy||A zöldség egészséges.|Vegetables are healthy.
lényeges|adj|essential
meghív|v|to invite||Meghívtuk a barátainkat vacsorára.|We invited our friends to dinner.
tájékoztat|v|to inform; to brief||Tájékoztatjuk Önt a döntésről.|We will inform you of the decision.
azelőtt|adv|before that; formerly
naponta|adv|daily; every day; per day||Naponta húsz szót tanulok meg.|I learn twenty words a day.
megvizsgál|v|to examine; to inspect||Az orvos megvizsgálta a torkomat.|The doctor examined my throat.
bátor|adj|brave||A bátor tűzoltó megmentette a gyereket.|The brave firefighter saved the child.
`;
