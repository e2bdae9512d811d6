export default `
technika|n|technique; technology|B1|Ehhez jó technika kell.|This takes good technique.
edz|v|to train; to work out|A2|A csapat minden este edz.|The team trains every evening.
kötelesség|n|duty; obligation|B1|Az állampolgárnak jogai és kötelességei vannak.|A citizen has rights and duties.
font|n|pound (money or weight)|A2|A jegy húsz fontba került.|The ticket cost twenty pounds.
kerék|n|wheel|A2|A bicikli első kereke leeresztett.|The bicycle's front wheel has gone flat.
hányszor|adv|how many times|A1|Hányszor járt Magyarországon?|How many times have you been to Hungary?
belé|pron|into him; into her; into it|B1|Mi ütött belé?|What has got into him?
alsó|adj|lower; bottom|A2|Nézd meg az alsó fiókban!|Look in the bottom drawer!
furgon|n|van|B1|Furgont béreltünk a költözéshez.|We hired a van for the move.
támogató|n|supporter; sponsor|B2|A fesztivál új támogatókat keres.|The festival is looking for new supporters.
majom|n|monkey; ape|A2|A majom felmászott a fára.|The monkey climbed the tree.
megjegyez|v|to memorise; to memorize; to remark|B1|Nehezen jegyzem meg a neveket.|I find it hard to remember names.
buta|adj|stupid; silly|A2|Nincs buta kérdés.|There is no such thing as a stupid question.
cserél|v|to exchange {valamit, valamire}; to swap {valakivel}; to replace|B1|Cseréljünk helyet!|Let's swap places.
elképzel|v|to imagine; to picture|B1|El sem tudom képzelni.|I can't even imagine it.
fejlett|adj|developed; advanced|B2|Ausztria fejlett ország.|Austria is a developed country.
évtized|n|decade|B1|Három évtizede élünk itt.|We have lived here for three decades.
szekrény|n|cupboard; wardrobe; closet|A1|A kabátod a szekrényben van.|Your coat is in the wardrobe.
elmélet|n|theory|B2|Ez csak egy elmélet.|This is only a theory.
véletlen|adj|accidental; chance|B1|Véletlen találkozás volt.|It was an accidental meeting.
menyasszony|n|bride; fiancée|A2|A menyasszony fehér ruhát viselt.|The bride wore a white dress.
teljesítmény|n|performance; achievement|B2|Ez nagyon szép teljesítmény.|That is a very fine performance.
album|n|album|A2|Megmutatom a családi albumot.|I will show you the family album.
elismerés|n|recognition; appreciation|B2|A munkája elismerést érdemel.|Her work deserves recognition.
megállapít|v|to establish (a fact); to determine|B2|Az orvos megállapította a betegség okát.|The doctor established the cause of the illness.
kiszáll|v|to get out (of a vehicle) {valamiből}|A2|Kiszálltunk az autóból.|We got out of the car.
panasz|n|complaint|B1|Mi a panasza?|What is your complaint?
hála|n|gratitude; thanks|B1|Hálával gondolok a tanáraimra.|I think of my teachers with gratitude.
felszáll|v|to get on {valamire}; to take off (of a plane)|A1|Felszállunk a villamosra.|We're getting on the tram.
felhő|n|cloud|A1|Sötét felhők gyülekeznek.|Dark clouds are gathering.
foglalt|adj|taken; engaged; reserved; busy (of a line)|A2|Ez az asztal foglalt.|This table is reserved.
ügyészség|n|prosecution service; prosecutor's office|B2|Az ügyészség vádat emelt.|The prosecution service brought charges.
bizonyul|v|to prove to be {valaminek}|B2|A hír igaznak bizonyult.|The news proved to be true.
lépcső|n|stairs; step|A1|Menjünk a lépcsőn!|Let's take the stairs!
leendő|adj|future; prospective|B2|Bemutatom a leendő férjemet.|Let me introduce my future husband.
későn|adv|late|A1|Tegnap későn értem haza.|I got home late yesterday.
mindenesetre|adv|in any case; anyway|B1|Mindenesetre vigyél esernyőt!|Take an umbrella in any case.
leszáll|v|to get off {valamiről}; to land|A1|A következő megállónál szállok le.|I'm getting off at the next stop.
időjárás|n|weather|A1|Változékony az időjárás.|The weather is changeable.
sapka|n|cap; woolly hat|A1|Télen sapkát hordok.|I wear a hat in winter.
belépés|n|entry; admission; login|A2|A belépés ingyenes.|Entry is free.
spanyol|n|Spanish (the language, or a person)|A1|Két évig tanultam spanyolt.|I studied Spanish for two years.
célpont|n|target; destination|B2|A turisták a zsebtolvajok kedvenc célpontjai.|Tourists are the favourite targets of pickpockets.
mindössze|adv|only; a mere|B2|Mindössze öt percet késtünk.|We were only five minutes late.
átszáll|v|to change (trains or buses) {valamire}; to transfer {valamire}|A2|Hol kell átszállni a metróra?|Where do I have to change to the underground?
ottani|adj|of that place; local (there)|B1|Az ottani emberek nagyon kedvesek.|The people of that place are very kind.
tulajdon|n|property; ownership|B2|A ház a család tulajdona.|The house is the family's property.
jogi|adj|legal|B1|Jogi tanácsra van szükségem.|I need legal advice.
bolygó|n|planet|B1|A Föld a harmadik bolygó a Naptól.|The Earth is the third planet from the Sun.
örök|adj|eternal; everlasting|B1|Örök hűséget fogadtak egymásnak.|They vowed eternal faithfulness to each other.
költségvetés|n|budget|B2|A parlament elfogadta a költségvetést.|Parliament passed the budget.
csókol|v|to kiss|A2|Kezét csókolom!|I kiss your hand (a polite greeting to a woman).
lemegy|v|to go down {valahova}; to set (of the sun)|A2|Lemegyek a pincébe.|I'm going down to the cellar.
nadrág|n|trousers; pants|A1|Felpróbálhatom ezt a nadrágot?|May I try on these trousers?
átnéz|v|to look through; to check over|B1|Az ügyintéző átnézi az iratokat.|The clerk looks through the documents.
hátul|adv|at the back|A2|A gyerekek hátul ülnek.|The children sit in the back.
balra|adv|to the left; on the left|A1|A sarkon forduljon balra!|Turn left at the corner.
vevő|n|buyer; customer|A2|Már van vevő a lakásra.|There is already a buyer for the flat.
amiért|conj|for which; because|B1|Ez az, amiért jöttem.|This is what I came for.
kétség|n|doubt|B2|Semmi kétségem sincs.|I have no doubt at all.
csere|n|exchange; swap; replacement|B1|A cseréhez kell a blokk.|You need the receipt for an exchange.
egyaránt|adv|alike; equally|B2|Gyerekek és felnőttek egyaránt szeretik.|Children and adults alike love it.
hetente|adv|weekly; every week; per week|A2|Hetente kétszer van magyarórám.|I have a Hungarian lesson twice a week.
térd|n|knee|A2|Megütöttem a térdem.|I have banged my knee.
ítélet|n|verdict; judgement; judgment; sentence (of a court)|B2|Holnap hirdetik ki az ítéletet.|The verdict will be announced tomorrow.
kisasszony|n|[dated] miss; [dated] young lady|B1|Elnézést, kisasszony, ez az öné?|Excuse me, miss, is this yours?
végső|adj|final; ultimate|B1|Ez a végső válaszom.|That is my final answer.
fű|n|grass; lawn|A2|Le kell nyírni a füvet.|The grass needs mowing.
kirándul|v|to go on a trip {valahova}; to hike|A2|Hétvégén a hegyekben kirándulunk.|At the weekend we go hiking in the mountains.
ezúttal|adv|this time|B2|Ezúttal vonattal megyünk.|This time we are going by train.
hagyomány|n|tradition|B1|Őrizzük a magyar hagyományokat.|We keep Hungarian traditions.
ágazat|n|sector (of the economy); branch|B2|A turizmus fontos ágazat.|Tourism is an important sector.
szerencsére|adv|fortunately; luckily|A2|Szerencsére senki sem sérült meg.|Fortunately no one was hurt.
kellemetlen|adj|unpleasant; awkward|B1|Kellemetlen helyzetbe kerültem.|I found myself in an unpleasant situation.
származó|adj|coming from {valahonnan}; originating from {valahonnan}|B2|Erdélyből származó családban nőttem fel.|I grew up in a family coming from Transylvania.
torok|n|throat|A2|Napok óta fáj a torkom.|I have had a sore throat for days.
korlátoz|v|to limit {valamit, valamire}; to restrict|B2|A városban korlátozzák a sebességet.|They limit the speed in town.
sportol|v|to do sport; to play sports|A1|Hetente kétszer sportolok.|I do sport twice a week.
személyesen|adv|in person; personally|A2|A kérelmet személyesen kell beadni.|The application must be submitted in person.
lassú|adj|slow|A1|Lassú az internet.|The internet is slow.
harminc|num|thirty|A1|Harminc perc múlva ott leszek.|I will be there in thirty minutes.
csomó|n|knot; lump; bunch; [informal] a lot (egy csomó)|B1|Nem tudom kibontani ezt a csomót.|I cannot undo this knot.
ellenfél|n|opponent|B2|Erős ellenféllel játszunk.|We are playing a strong opponent.
kikötő|n|harbour; harbor; port|B1|A hajó befutott a kikötőbe.|The ship came into the harbour.
seggfej|n|[vulgar] arsehole; [vulgar] asshole
hiába|adv|in vain; it is no use|B1|Hiába vártam rá.|I waited for him in vain.
elment|v|to save (a file)|B1|Elmentetted a fájlt?|Did you save the file?
mosoly|n|smile|A2|Kedves mosollyal fogadott.|She welcomed me with a kind smile.
fokos|adj|of … degrees|A2|Harmincöt fokos meleg van.|It is hot: thirty-five degrees.
focizik|v|to play football; to play soccer|A1|A fiúk az udvaron fociznak.|The boys are playing football in the yard.
végleg|adv|for good; permanently|B1|A család végleg Kanadában maradt.|The family stayed in Canada for good.
elalszik|v|to fall asleep; to oversleep; to go out (of a fire)|A2|Elaludtam a vonaton.|I fell asleep on the train.
visszahív|v|to call back|A2|Később visszahívom Önt.|I'll call you back later.
csaknem|adv|[formal] nearly; [formal] almost|B2|Csaknem száz éve épült a ház.|The house was built nearly a hundred years ago.
ragasztó|n|glue|B1|Van egy kis ragasztód?|Have you got some glue?
kövér|adj|fat|A2|A macskánk túl kövér.|Our cat is too fat.
folyosó|n|corridor; hallway|A2|Várjon a folyosón!|Wait in the corridor.
hangulat|n|mood; atmosphere|B1|Jó volt a hangulat a bulin.|The atmosphere at the party was good.
biciklizik|v|to cycle; to ride a bike|A1|Szeretek a Duna mellett biciklizni.|I like cycling along the Danube.
sohasem|adv|never|A2|Sohasem jártam még Pécsen.|I have never been to Pécs.
kísérő|n|companion; escort|B2|A gyerek csak kísérővel utazhat.|The child may travel only with a companion.
érdemel|v|to deserve; to merit|B1|Mindenki érdemel egy második esélyt.|Everyone deserves a second chance.
mászik|v|to climb {valamire}; to crawl|A2|A gyerekek fára másznak.|The children are climbing trees.
viszony|n|relation; relationship; affair|B2|Jó viszonyban vagyunk a szomszédokkal.|We have good relations with the neighbours.
nagymama|n|grandmother; grandma|A1|A nagymama rétest süt.|Grandma is baking strudel.
megvár|v|to wait for (until it comes) {valakit/valamit}|A2|Megvárlak a bejáratnál.|I'll wait for you at the entrance.
dráma|n|drama; play (for the stage)|B1|Az iskolában egy drámát olvasunk.|We are reading a drama at school.
nyaral|v|to spend the summer holiday {valahol}; to vacation {valahol}|A2|Idén a Balatonnál nyaralunk.|This year we're holidaying at Lake Balaton.
összetett|adj|compound; complex|B2|Ez egy összetett szó.|This is a compound word.
veszekedik|v|to quarrel {valakivel}; to argue {valakivel}|B1|Soha nem veszekedtem a testvéremmel.|I never quarrelled with my brother.
jóváhagy|v|to approve|B2|A hivatal jóváhagyta a kérelmet.|The office approved the application.
nyilatkozat|n|declaration; statement|B1|Írja alá a nyilatkozatot!|Sign the declaration.
kávézik|v|to have coffee|A2|A teraszon kávézunk.|We're having coffee on the terrace.
tőke|n|capital (money)|B2|A vállalkozáshoz tőke kell.|A business needs capital.
nevetséges|adj|ridiculous|B1|Ez az ár nevetséges.|This price is ridiculous.
rohadt|adj|rotten; [informal] damned|B2|Dobd ki a rohadt almát!|Throw out the rotten apple.
brazil|adj|Brazilian|A2|A kollégám felesége brazil.|My colleague's wife is Brazilian.
támaszt|v|to prop {valamit, valaminek}; to lean (something) {valamit, valaminek}; to raise (a demand or doubt)|B2|A falnak támasztottam a biciklit.|I propped the bicycle against the wall.
megegyezés|n|agreement; settlement|B2|Közös megegyezéssel váltak el.|They divorced by mutual agreement.
garantál|v|to guarantee|B2|Semmit sem tudok garantálni.|I cannot guarantee anything.
teázik|v|to have tea|A2|Délután a nagymamánál teázunk.|In the afternoon we have tea at Grandma's.
döntő|adj|decisive|B2|Ez volt a döntő pillanat.|That was the decisive moment.
dupla|adj|double|A2|Egy dupla kávét kérek.|A double coffee, please.
nyugdíj|n|pension; retirement|A2|Apám jövőre nyugdíjba megy.|My father is retiring next year.
egyezik|v|to match {valamivel}; to agree {valamivel}|B2|A név nem egyezik az útlevélben szereplővel.|The name does not match the one in the passport.
váltságdíj|n|ransom|B2|Az emberrablók váltságdíjat követeltek.|The kidnappers demanded a ransom.
kiemel|v|to highlight; to lift out {valamiből}|B2|Sárgával emeltem ki az új szavakat.|I highlighted the new words in yellow.
kalap|n|hat (with a brim)|A2|A nagyapám mindig kalapot hordott.|My grandfather always wore a hat.
lelő|v|to shoot down; to shoot dead|B2|A háborúban lelőtték a gépét.|His plane was shot down in the war.
részben|adv|partly|B1|Részben igazad van.|You are partly right.
tévézik|v|to watch television|A1|Ritkán tévézem.|I rarely watch television.
fogva|postp|from (a time) {valamitől}; by virtue of {valaminél}|B2|Attól a naptól fogva barátok voltunk.|From that day on we were friends.
szuper|adj|[informal] super; [informal] great|A1|Szuper volt a koncert.|The concert was super.
odaér|v|to get there|A2|Tíz perc alatt odaérünk.|We'll get there in ten minutes.
fedélzet|n|deck|B2|Az utasok felmentek a fedélzetre.|The passengers went up on deck.
rég|adv|long ago; for a long time|A2|Ez már rég volt.|That was long ago.
suli|n|[informal] school|A2|Mi volt ma a suliban?|What happened at school today?
báty|n|elder brother; older brother (also bátya)|A1|A bátyám két évvel idősebb nálam.|My brother is two years older than me.
külváros|n|suburb|B1|A külvárosban lakunk.|We live in the suburbs.
felügyelő|n|inspector; supervisor|B2|A felügyelő mindenkit kikérdezett.|The inspector questioned everyone.
elítél|v|to condemn; to convict {valakit, valamiért}|B2|Mindenki elítélte a támadást.|Everyone condemned the attack.
kisfiú|n|little boy|A1|A kisfiú az anyját keresi.|The little boy is looking for his mother.
szíves|adj|kind; cordial|A2|Legyen szíves, csukja be az ajtót!|Be so kind as to close the door.
lóg|v|to hang {valahol}; [informal] to play truant|B1|A kabát a fogason lóg.|The coat is hanging on the hook.
céloz|v|to aim {valamire}; to hint {valamire}|B2|A vadász a madárra célzott.|The hunter aimed at the bird.
alvás|n|sleep|A2|Nyolc óra alvásra van szükségem.|I need eight hours of sleep.
ébren|adv|awake|A2|Ébren vagy még?|Are you still awake?
hiány|n|lack; shortage; deficit|B1|Idő hiányában nem mentünk el.|We did not go, for lack of time.
hadnagy|n|lieutenant|B2|A dédapám hadnagy volt a háborúban.|My great-grandfather was a lieutenant in the war.
pilóta|n|pilot|A2|A fiam pilóta szeretne lenni.|My son would like to be a pilot.
honlap|n|website; home page|A2|A címet megtalálja a honlapon.|You will find the address on the website.
megőrül|v|to go mad; to go crazy; to be crazy about {valakiért/valamiért}|B1|Megőrülök ettől a zajtól.|I am going mad with this noise.
szendvics|n|sandwich|A1|Csináltam szendvicset az útra.|I made sandwiches for the journey.
gyárt|v|to manufacture; to produce|B1|Győrben autókat gyártanak.|Cars are made in Győr.
megijed|v|to get frightened {valakitől/valamitől}|B1|Megijedtem a kutyától.|The dog gave me a fright.
zaj|n|noise|A2|Nem tudok aludni a zajtól.|I cannot sleep for the noise.
megköszön|v|to say thank you for {valakinek, valamit}|A2|Szeretném megköszönni a segítségét.|I'd like to thank you for your help.
kilép|v|to step out {valahonnan}; to quit {valamiből}; to log out|B1|Kiléptem az utcára.|I stepped out into the street.
született|adj|born; née|B1|Ő született tanár.|She is a born teacher.
válás|n|divorce|B1|A válás után visszaköltözött a szüleihez.|After the divorce he moved back to his parents.
bevesz|v|to take (medicine); to take in|A2|Bevetted a gyógyszert?|Have you taken the medicine?
megtanít|v|to teach (successfully) {valakit, valamire}|A2|Apám megtanított úszni.|My father taught me to swim.
házi|adj|home-made; domestic|A2|Kóstold meg a házi lekvárt!|Taste the home-made jam!
hívás|n|call|A2|Fontos hívást várok.|I am expecting an important call.
bejárat|n|entrance|A1|A bejáratnál találkozunk.|We will meet at the entrance.
torta|n|cake; gateau|A1|Tortát rendeltem a születésnapjára.|I ordered a cake for her birthday.
ennyire|adv|this much; so|B1|Miért sietsz ennyire?|Why are you hurrying this much?
ah|interj|ah|B2|Ah, most már értem!|Ah, now I understand!
látvány|n|sight; spectacle|B1|A Parlament este gyönyörű látvány.|Parliament is a beautiful sight in the evening.
képez|v|to train; to form|B2|Ebben az iskolában szakácsokat képeznek.|They train cooks at this school.
jogszabály|n|legal regulation; law|B2|A jogszabály januárban lép hatályba.|The regulation comes into force in January.
nevel|v|to bring up; to raise; to teach to be {valakit, valamire}|A2|Három gyereket nevelünk.|We're bringing up three children.
rólam|pron|about me; off me|A2|Mit mondott rólam?|What did he say about me?
rendkívül|adv|extremely|B1|Ez rendkívül fontos.|This is extremely important.
piszkos|adj|dirty|A2|Piszkos a cipőd.|Your shoes are dirty.
szerkezet|n|structure; mechanism|B2|A mondat szerkezete egyszerű.|The structure of the sentence is simple.
ráadásul|adv|what is more; on top of that|B1|Hideg van, ráadásul esik is.|It is cold, and what is more, it is raining.
határoz|v|to decide {valamiről}; to pass a resolution {valamiről}|B2|Úgy határoztunk, hogy maradunk.|We decided to stay.
lendület|n|momentum; impetus|B2|Nagy lendülettel kezdtem tanulni.|I started learning with great momentum.
szerv|n|organ (of the body or the state)|B2|A szív a legfontosabb szervünk.|The heart is our most important organ.
levág|v|to cut off {valamiből}; to slaughter|A2|A fodrász levágta a hajamat.|The hairdresser cut my hair.
meglévő|adj|existing|B2|A meglévő útlevelét is hozza magával!|Bring your existing passport with you too.
királyság|n|kingdom|B1|Magyarország sokáig királyság volt.|Hungary was a kingdom for a long time.
havonta|adv|monthly; every month; per month|A2|Havonta fizetjük a lakbért.|We pay the rent monthly.
helyezés|n|placing (in a contest); ranking|B2|Második helyezést ért el a versenyen.|She achieved second place in the competition.
érdeklődő|n|interested person; enquirer|B2|Minden érdeklődőt szeretettel várunk.|Everyone who is interested is welcome.
elől|postp|from in front of; away from|B1|A család a háború elől menekült.|The family fled from the war.
pályafutás|n|career|B2|Tanárként kezdte a pályafutását.|He began his career as a teacher.
rokon|n|relative|A1|Vannak rokonai Magyarországon?|Do you have relatives in Hungary?
üzen|v|to send word {valakinek}; to leave a message {valakinek}|B1|Mit üzent az édesanyád?|What message did your mother send?
becslés|n|estimate|B2|Ez csak durva becslés.|This is only a rough estimate.
durva|adj|rough; rude {valakivel}; coarse|B1|Durva a kezem a munkától.|My hands are rough from work.
öngyilkos|adj|suicidal; dead by suicide (öngyilkos lesz: to take one's own life)|B2|Ez öngyilkos vállalkozás lenne.|That would be a suicidal undertaking.
függő|adj|dependent {valamitől}; addicted; hanging|B2|Időjárástól függő munkát végzek.|I do work that is dependent on the weather.
miféle|pron|what sort of|B1|Miféle madár ez?|What sort of bird is this?
konkrét|adj|specific; concrete|B1|Mondjon egy konkrét példát!|Give a specific example.
kritikus|adj|critical|B2|A beteg állapota már nem kritikus.|The patient's condition is no longer critical.
katolikus|adj|Catholic|A2|A nagyszüleim katolikusok voltak.|My grandparents were Catholic.
kígyó|n|snake|A2|Félek a kígyóktól.|I am afraid of snakes.
egymillió|num|one million|A2|Az autó egymillió forintba került.|The car cost one million forints.
határozott|adj|decisive; firm; definite|B1|Az anyám határozott asszony.|My mother is a decisive woman.
bennem|pron|in me|A2|Bízhatsz bennem.|You can trust in me.
emellett|adv|besides this; in addition|B1|Dolgozom, emellett tanulok is.|I work, and besides this I study too.
érdeklődés|n|interest (curiosity); enquiry; inquiry|B1|Köszönjük az érdeklődését.|Thank you for your interest.
bérel|v|to rent {valamit, valakitől}; to hire|A2|Egy kis lakást bérlünk.|We rent a small flat.
hosszabb|adj|longer|A2|Ez az út hosszabb.|This road is longer.
megőriz|v|to preserve; to keep safe|B1|A családunk megőrizte a hagyományokat.|Our family has kept the traditions.
érintett|adj|affected; concerned|B2|Az érintett utasokat értesítjük.|We will notify the affected passengers.
elválik|v|to get divorced {valakitől}; to part {valakitől}|A2|A szüleim öt éve elváltak.|My parents divorced five years ago.
ural|v|to dominate; to control|B2|A vár uralja a tájat.|The castle dominates the landscape.
miként|adv|[formal] how; [formal] in what way|B2|Nem tudjuk, miként történt.|We do not know how it happened.
számomra|pron|for me; to me|B1|Ez nagyon fontos számomra.|This is very important for me.
pad|n|bench; school desk|A2|Üljünk le erre a padra!|Let us sit down on this bench.
elemző|n|analyst|B2|Az elemzők drágulásra számítanak.|Analysts expect prices to rise.
cső|n|pipe; tube|B1|Eltört egy cső a fürdőszobában.|A pipe has burst in the bathroom.
udvar|n|yard; courtyard; court (royal)|A2|A gyerekek az udvaron játszanak.|The children are playing in the yard.
odakint|adv|out there; outside|B1|Odakint esik a hó.|It is snowing out there.
hazaér|v|to get home|A2|Hatra hazaérek.|I'll be home by six.
felség|n|majesty|B2|Felség, megérkeztek a követek.|Your Majesty, the envoys have arrived.
táj|n|landscape; region|B1|Gyönyörű itt a táj.|The landscape is beautiful here.
mobilszolgáltató|n|mobile network operator; cell phone carrier|B2|Mobilszolgáltatót váltottam.|I have changed my mobile network operator.
utaskísérő|n|flight attendant|B2|Az utaskísérő vizet hozott.|The flight attendant brought water.
bizonytalan|adj|uncertain {valamiben}; unsure|B1|Még bizonytalan az időpont.|The date is still uncertain.
diploma|n|degree; diploma|A2|Jogi diplomám van.|I have a law degree.
visszahoz|v|to bring back|A2|Visszahoztam az esernyődet.|I've brought back your umbrella.
együttműködik|v|to cooperate {valakivel}|B2|A két iskola évek óta együttműködik.|The two schools have cooperated for years.
leesik|v|to fall down; to fall off {valamiről}|A2|A pohár leesett az asztalról.|The glass fell off the table.
özvegy|n|widow; widower|A2|A nagymamám tíz éve özvegy.|My grandmother has been a widow for ten years.
érzékeny|adj|sensitive {valamire}|B1|A bőröm érzékeny a napra.|My skin is sensitive to the sun.
fiatalember|n|young man|A2|Egy fiatalember átadta a helyét.|A young man gave up his seat.
kötél|n|rope|B1|Kötéllel kötötték ki a csónakot.|They tied the boat up with a rope.
bérlet|n|season ticket; pass|A2|Havi bérletet szeretnék.|I would like a monthly pass.
ereszt|v|to let go; to leak|B2|Fogd a kezem, és ne ereszd!|Hold my hand and do not let go.
elfoglalt|adj|busy|A2|Ezen a héten elfoglalt vagyok.|I am busy this week.
gomb|n|button|A2|Nyomja meg a zöld gombot!|Press the green button.
képviselőház|n|house of representatives|B2|A képviselőház elfogadta a törvényt.|The house of representatives passed the law.
mese|n|fairy tale; story|A2|Este mesét olvasok a gyerekeknek.|In the evening I read the children a story.
doktornő|n|doctor (a woman)|A1|A doktornő ma délután rendel.|The doctor sees patients this afternoon.
városi|adj|urban; municipal|A2|Szeretem a városi életet.|I like urban life.
olyasmi|pron|something like that|B1|Gulyás volt, vagy valami olyasmi.|It was goulash, or something like that.
bajnok|n|champion|B1|Kétszer volt olimpiai bajnok.|She was Olympic champion twice.
kever|v|to mix {valamit, valamivel}; to stir|B1|Tejfölt keverek a levesbe.|I stir sour cream into the soup.
tőled|pron|from you (informal)|A2|Kérhetek tőled valamit?|May I ask something from you?
megnyit|v|to open (a shop, an event or a file)|B1|A polgármester megnyitotta a kiállítást.|The mayor opened the exhibition.
reménykedik|v|to be hopeful {valamiben}|B1|Még reménykedünk a sikerben.|We are still hopeful of success.
őr|n|guard|B1|Az őr a kapunál áll.|The guard is standing at the gate.
késés|n|delay; lateness|A2|Elnézést a késésért!|Sorry for the delay!
pofa|n|cheek (of an animal); [informal] face (rude); [informal] gob; [informal] guy|B2|A hörcsög a pofájában gyűjti a magot.|The hamster collects seed in its cheeks.
szakít|v|to tear; to break up (with someone) {valakivel}; to make (time) {valamire}|B1|Szakítottam egy lapot a füzetből.|I tore a page from the notebook.
juttat|v|to get (something to a place) {valahova}; to grant {valakinek}|B2|A segélyt a falvakba juttatták.|They got the aid to the villages.
felhoz|v|to bring up (upstairs, or a subject)|B1|Felhoznád a bort a pincéből?|Would you bring the wine up from the cellar?
letesz|v|to put down {valahova}; to pass (an exam); to take (an oath); to hang up|A2|Ma tettem le az állampolgársági esküt.|I took the citizenship oath today.
mozdul|v|to move; to stir|B1|A sor nem mozdul.|The queue is not moving.
fantasztikus|adj|fantastic|A2|Fantasztikus volt a kilátás.|The view was fantastic.
kiló|n|kilo|A1|Két kilót fogytam.|I have lost two kilos.
tanulmányoz|v|to study (closely)|B2|A régi anyakönyveket tanulmányozom.|I am studying the old registers.
tábornok|n|general (the rank)|B2|A tábornok parancsot adott.|The general gave an order.
hit|n|faith; belief|B1|A hit sokat jelentett a nagymamámnak.|Faith meant a lot to my grandmother.
másolat|n|copy|A2|Másolatot készítettem az útlevelemről.|I made a copy of my passport.
tegnapi|adj|yesterday's|A2|Ez a tegnapi újság.|This is yesterday's paper.
villa|n|fork; villa|A1|Leejtettem a villámat.|I have dropped my fork.
jövőre|adv|next year|A1|Jövőre Szegedre költözünk.|We are moving to Szeged next year.
elfogy|v|to run out; to be used up|A2|Elfogyott a kenyér.|The bread has run out.
repülés|n|flying; flight|B1|Nem szeretem a repülést.|I do not like flying.
igenis|part|yes, sir; indeed it is|B2|Igenis, kapitány úr!|Yes, sir, captain!
beleegyezik|v|to consent {valamibe}; to agree to {valamibe}|B2|A szülők beleegyeztek a házasságba.|The parents consented to the marriage.
szőke|adj|blond; fair-haired|A1|Ki az a szőke lány?|Who is that blonde girl?
miénk|pron|ours|A2|Az a ház a miénk.|That house is ours.
abszolút|adv|absolutely|B1|Abszolút igazad van.|You are absolutely right.
hárman|num|three (people); the three of us, you or them|A2|Hárman vagyunk testvérek.|There are three of us siblings.
gyerekkor|n|childhood|A2|A gyerekkoromat Újvidéken töltöttem.|I spent my childhood in Novi Sad.
óriás|n|giant|B1|A mesében egy óriás lakik a hegyen.|In the tale a giant lives on the mountain.
randi|n|[informal] date (romantic)|B1|Az első randink egy kávézóban volt.|Our first date was in a café.
keserű|adj|bitter|A2|Keserű ez az orvosság.|This medicine is bitter.
meghall|v|to hear; to catch (a sound)|B1|Nem hallottam meg a csengőt.|I didn't hear the bell.
bárhol|adv|anywhere|B1|Bárhol el tudok aludni.|I can fall asleep anywhere.
golyó|n|ball (small and hard); bullet; marble|B1|A golyó legurult az asztalról.|The ball rolled off the table.
ízlik|v|to taste good {valakinek}|A1|Hogy ízlik a leves?|How do you like the soup?
kerek|adj|round|A2|Kerek asztalt vettünk.|We bought a round table.
izgul|v|to be nervous {valami miatt/valakiért/valamiért}; to be excited|A2|Izgulok a vizsga miatt.|I'm nervous about the exam.
kipróbál|v|to try out; to test|A2|Kipróbáltam egy új receptet.|I tried out a new recipe.
gyomor|n|stomach|A2|Fáj a gyomrom.|My stomach hurts.
cukor|n|sugar; sweet; candy|A1|Nem kérek cukrot.|No sugar for me, thank you.
süllyed|v|to sink|B2|A hajó lassan süllyedt.|The ship was slowly sinking.
kívül|adv|outside; on the outside|A2|A ház kívül sárga, belül fehér.|The house is yellow outside and white inside.
klub|n|club|A2|Péntekenként a magyar klubba járok.|I go to the Hungarian club on Fridays.
tanuló|n|pupil; student (at school); learner|A2|Az osztályban húsz tanuló van.|There are twenty pupils in the class.
fürdő|n|baths; spa; bath|A2|Budapest a fürdőiről híres.|Budapest is famous for its baths.
hordó|n|barrel|B1|A bor hordóban érik.|The wine matures in a barrel.
rejt|v|to hide (something) {valahova}; to conceal|B2|A kulcsot a lábtörlő alá rejtette.|He hid the key under the doormat.
szándékozik|v|[formal] to intend {-ni}|B2|Magyarországon szándékozik élni?|Do you intend to live in Hungary?
érdeklődik|v|to enquire {valaki után/valami után/valamiről}; to inquire; to be interested {valami iránt}|B1|Érdeklődöm a népzene iránt.|I'm interested in folk music.
gyakorlatilag|adv|practically|B1|Gyakorlatilag készen vagyunk.|We are practically ready.
meghatároz|v|to define; to determine|B2|Nehéz meghatározni ezt a fogalmat.|It is hard to define this concept.
lengyel|adj|Polish|A1|A nagymamám lengyel volt.|My grandmother was Polish.
nálam|pron|at my place; on me; than me|A2|Ma nálam vacsorázunk.|We are having dinner at my place today.
türelem|n|patience|B1|Egy kis türelmet kérek.|A little patience, please.
automata|n|vending machine; ticket machine; cash machine; ATM; automatic (as an adjective)|A2|Az automatából vettem jegyet.|I bought a ticket from the machine.
hacsak|conj|unless (with nem); if at all (hacsak lehet: if at all possible)|B2|Kirándulunk, hacsak nem esik.|We are going hiking unless it rains.
hamarabb|adv|sooner; earlier|A2|Nem tudnál hamarabb jönni?|Could you not come sooner?
polc|n|shelf|A1|Tedd vissza a könyvet a polcra!|Put the book back on the shelf!
lakosság|n|population|B1|A falu lakossága ezer fő.|The population of the village is a thousand.
jelöl|v|to mark {valamivel}; to nominate {valamire}; to denote|B2|A hibákat pirossal jelöltem.|I marked the mistakes in red.
annál|pron|at that; than that|A2|Annál a háznál forduljon jobbra!|Turn right at that house.
ajak|n|lip|B1|Kiszáradt az ajkam.|My lips have dried out.
kórus|n|choir|B1|A templomi kórusban énekelek.|I sing in the church choir.
teszt|n|test|A2|Holnap tesztet írunk.|We are doing a test tomorrow.
bébi|n|[informal] baby|B1|Alszik már a bébi?|Is the baby asleep yet?
fellépés|n|appearance (on stage); manner|B2|Szombaton lesz az első fellépésünk.|Our first appearance is on Saturday.
olimpia|n|the Olympics|B1|Aranyérmet nyert az olimpián.|She won a gold medal at the Olympics.
áruház|n|department store|A2|Az áruház nyolcig van nyitva.|The department store is open until eight.
vezérigazgató|n|chief executive; CEO|B2|A cégnek új vezérigazgatója van.|The company has a new chief executive.
kikapcsol|v|to switch off; to turn off|A2|Kérem, kapcsolja ki a telefonját!|Please switch off your phone.
erőfeszítés|n|effort|B2|Ez nagy erőfeszítést igényel.|This takes a great effort.
mínusz|adv|minus|A2|Éjjel mínusz tíz fok volt.|It was minus ten degrees at night.
zárt|adj|closed; enclosed|B1|Zárt borítékban adja le a papírokat!|Hand the papers in in a closed envelope.
sivatag|n|desert|B1|A sivatagban ritkán esik az eső.|It rarely rains in the desert.
kenyér|n|bread|A1|Vágj egy szelet kenyeret!|Cut a slice of bread!
autós|n|motorist; driver|B1|Az autós megállt a zebránál.|The motorist stopped at the crossing.
feled|v|[formal] to forget|B2|Ne feledje az útlevelét!|Do not forget your passport.
járda|n|pavement; sidewalk|A2|A járdán tilos parkolni.|Parking on the pavement is forbidden.
védekezik|v|to defend oneself {valaki ellen/valami ellen}|B2|Hogyan védekezzünk a szúnyogok ellen?|How should we defend ourselves against mosquitoes?
alapos|adj|thorough; well-founded|B1|Alapos munkát végzett.|He did a thorough job.
medve|n|bear|A2|Erdélyben sok medve él.|Many bears live in Transylvania.
őrmester|n|sergeant|B2|Az őrmester sorba állította a katonákat.|The sergeant lined the soldiers up.
vásárlás|n|shopping; purchase|A2|Vásárlás után hazamegyünk.|We are going home after the shopping.
mozgalom|n|movement (social or political)|B2|A mozgalom egyre erősebb lett.|The movement grew stronger and stronger.
megmentés|n|rescue; saving|B2|Mindent megtettek a gyerek megmentéséért.|They did everything for the child's rescue.
parkoló|n|car park; parking lot|A2|Megtelt a parkoló.|The car park is full.
túlságosan|adv|too; excessively|B1|Túlságosan fáradt vagyok.|I am too tired.
átjön|v|to come over {valakihez}; to come across {valamin}|A2|Gyertek át hozzánk vasárnap!|Come over to our place on Sunday.
toll|n|pen; feather|A1|Kék tollal írja alá!|Sign it with a blue pen.
kastély|n|mansion; palace; castle (unfortified)|A2|A kastélyban ma múzeum van.|There is a museum in the mansion today.
hiteles|adj|certified; authentic; credible|B1|Hiteles másolatot kérnek.|They ask for a certified copy.
kategória|n|category|B1|Melyik kategóriába tartozik?|Which category does it belong to?
feltételez|v|to assume; to suppose|B2|Feltételezem, hogy megkapta a levelet.|I assume that you received the letter.
rendszeres|adj|regular|B1|A rendszeres gyakorlás sokat segít.|Regular practice helps a lot.
külügyminiszter|n|foreign minister|B2|A külügyminiszter Bécsbe utazott.|The foreign minister travelled to Vienna.
kanapé|n|sofa; couch|A1|Elaludtam a kanapén.|I fell asleep on the sofa.
megfizet|v|to pay for {valamit/valamiért}; to afford (with tud)|B1|Nem tudom megfizetni ezt a lakást.|I cannot afford this flat.
máskor|adv|another time|A2|Majd máskor elmesélem.|I will tell you about it another time.
árverés|n|auction|B2|A festményt árverésen adták el.|The painting was sold at auction.
lift|n|lift; elevator|A1|Nem működik a lift.|The lift is not working.
szoftver|n|software|B1|Frissíteni kell a szoftvert.|The software needs updating.
csatorna|n|channel; canal; drain|B1|Melyik csatornán megy a film?|Which channel is the film on?
talp|n|sole (of the foot or a shoe)|B1|Fáj a talpam a sok gyaloglástól.|My soles hurt from all the walking.
jelzálog|n|mortgage|B2|A házon jelzálog van.|There is a mortgage on the house.
akkora|pron|that big; so big|B1|A kertünk akkora, mint a tiétek.|Our garden is as big as yours.
szomszédos|adj|neighbouring {valamivel}; neighboring {valamivel}|B1|Sok magyar él a szomszédos országokban.|Many Hungarians live in the neighbouring countries.
eldob|v|to throw away|A2|Ne dobd el a jegyet!|Don't throw the ticket away.
másképp|adv|differently; otherwise|B1|Én ezt másképp látom.|I see this differently.
menny|n|heaven|B2|Hitt abban, hogy a mennybe jut.|She believed that she would go to heaven.
havi|adj|monthly|A2|Mennyi a havi lakbér?|How much is the monthly rent?
tavasz|n|spring (the season)|A1|Tavasszal virágoznak a fák.|The trees blossom in spring.
barátság|n|friendship|A2|Régi barátság köt össze minket.|An old friendship binds us together.
elöl|adv|in front; at the front|A2|Elöl van még hely.|There is still room at the front.
hazugság|n|lie (an untruth)|B1|Ez hazugság!|That is a lie!
próbálkozik|v|to make attempts {valamivel}; to have a go {valamivel}|B1|Már régóta próbálkozom a magyar nyelvvel.|I have been having a go at Hungarian for a long time.
konzervatív|adj|conservative|B2|Az apám elég konzervatív.|My father is quite conservative.
övé|pron|his; hers|A2|A kék bicikli az övé.|The blue bicycle is hers.
laboratórium|n|laboratory|B1|Egy kórházi laboratóriumban dolgozom.|I work in a hospital laboratory.
sejt|v|to suspect; to guess|B2|Sejtettem, hogy késni fogsz.|I suspected that you would be late.
társadalmi|adj|social|B2|Ez komoly társadalmi probléma.|This is a serious social problem.
hangsúly|n|stress; emphasis|B1|A hangsúly az első szótagon van.|The stress is on the first syllable.
győztes|n|winner|B1|A győztes kupát kap.|The winner gets a cup.
internetes|adj|online; internet-based|B1|Internetes tanfolyamon tanulok magyarul.|I am learning Hungarian on an online course.
szépség|n|beauty|B1|Lenyűgözött a táj szépsége.|The beauty of the landscape amazed me.
bennünket|pron|us (as the object)|B1|Meghívtak bennünket vacsorára.|They invited us to dinner.
egyúttal|adv|at the same time|B2|Egyúttal útlevelet is igényelek.|I am applying for a passport at the same time.
plakát|n|poster|B1|Láttam a koncert plakátját.|I saw the poster for the concert.
megtámad|v|to attack; to contest|B1|A kutya megtámadta a postást.|The dog attacked the postman.
tilt|v|to forbid; to prohibit|B1|A szabály tiltja a dohányzást.|The rule forbids smoking.
mostantól|adv|from now on|B1|Mostantól csak magyarul beszélünk.|From now on we speak only Hungarian.
arat|v|to harvest; to reap|B2|Júliusban aratják a búzát.|They harvest the wheat in July.
búcsúzik|v|to say goodbye {valakitől}|B1|A vendégek a háziaktól búcsúznak.|The guests are saying goodbye to their hosts.
szorgalmas|adj|hard-working; diligent|A2|Szorgalmas diák volt.|He was a hard-working student.
érvény|n|validity; force (of a rule)|B2|A szerződés még érvényben van.|The contract is still in force.
sül|v|to be baking; to be roasting|A2|A kalács a sütőben sül.|The sweet loaf is baking in the oven.
mérföld|n|mile|B1|Tíz mérföldre lakunk a várostól.|We live ten miles from the town.
részére|postp|[formal] for (the use of)|B2|A parkoló a vendégek részére van fenntartva.|The car park is reserved for guests.
közülük|pron|from among them; of them|B1|Közülük ketten beszélnek magyarul.|Two of them speak Hungarian.
kaja|n|[informal] food; [informal] grub|A2|Van itthon valami kaja?|Is there any food in the house?
gyógyszertár|n|pharmacy; chemist's; drugstore|A1|Hol a legközelebbi gyógyszertár?|Where is the nearest pharmacy?
elképesztő|adj|astonishing; amazing|B1|Elképesztő, milyen gyorsan tanulsz.|It is astonishing how fast you learn.
édesapa|n|father (respectful)|A1|Hol született az édesapja?|Where was your father born?
ábrázol|v|to depict|B2|A kép a nagyapámat ábrázolja.|The picture depicts my grandfather.
bár|n|bar (for drinks)|A2|A szálloda bárjában találkozunk.|We will meet in the hotel bar.
amiatt|adv|because of that|B1|Amiatt ne aggódj!|Do not worry about that.
vizsga|n|exam|A1|Átmentem a vizsgán!|I passed the exam!
kit|pron|whom; who (as the object)|A1|Kit keres?|Whom are you looking for?
minek|pron|what for; to what|A2|Minek ez a sok papír?|What is all this paper for?
hatvan|num|sixty|A1|Egy óra hatvan perc.|An hour is sixty minutes.
lecke|n|homework; lesson|A1|Kész a leckéd?|Is your homework done?
tájékoztatás|n|information; briefing|B1|Köszönöm a tájékoztatást.|Thank you for the information.
erősödik|v|to grow stronger|B2|Estére erősödik a szél.|The wind will grow stronger by evening.
futás|n|running|A2|A futás a kedvenc sportom.|Running is my favourite sport.
könnyebb|adj|easier; lighter|A2|Olvasni könnyebb, mint beszélni.|Reading is easier than speaking.
ezredes|n|colonel|B2|Ezredesként ment nyugdíjba.|He retired as a colonel.
fős|adj|of … people|B1|Huszonöt fős csoporttal utaztunk.|We travelled with a group of twenty-five people.
őszintén|adv|honestly; sincerely|B1|Mondd meg őszintén, mit gondolsz!|Tell me honestly what you think.
pince|n|cellar; basement|A2|A bort a pincében tartjuk.|We keep the wine in the cellar.
menetrend|n|timetable; schedule|A2|Megnézem a menetrendet.|I will check the timetable.
pénzpiac|n|money market; financial market|B2|A pénzpiacok nyugodtak maradtak.|The money markets stayed calm.
kialakít|v|to form; to develop; to lay out|B2|A padláson szobát alakítottunk ki.|We created a room in the attic.
rosszabb|adj|worse|A2|Ma rosszabb az idő, mint tegnap.|The weather is worse today than yesterday.
utánanéz|v|to look into {valaminek}; to look up {valaminek}|B1|Utánanézek a menetrendnek.|I'll look up the timetable.
tünet|n|symptom|B1|Milyen tünetei vannak?|What symptoms do you have?
unatkozik|v|to be bored|A2|Soha nem unatkozom.|I'm never bored.
kötelez|v|to oblige {valakit, valamire}|B2|A bíróság fizetésre kötelezte a céget.|The court obliged the firm to pay.
cent|n|cent|A2|Ötven cent az ára.|Its price is fifty cents.
bomba|n|bomb|B1|A házat bomba érte a háborúban.|The house was hit by a bomb in the war.
dohányzik|v|to smoke (tobacco)|A2|Itt tilos dohányozni.|Smoking is forbidden here.
gyümölcs|n|fruit|A1|Nyáron olcsóbb a gyümölcs.|Fruit is cheaper in summer.
vitatkozik|v|to argue {valakivel, valamiről}; to debate {valamiről/valamin}|B1|Nem akarok veled vitatkozni.|I don't want to argue with you.
elárul|v|to reveal {valakinek, valamit}; to betray|B1|Elárulod a receptet?|Will you reveal the recipe?
gyártó|n|manufacturer; maker|B2|A gyártó két év garanciát ad.|The manufacturer gives a two-year guarantee.
bevezet|v|to introduce (a rule); to lead in|B2|Új szabályt vezettek be.|They introduced a new rule.
ügynökség|n|agency|B1|Egy ügynökségen keresztül találtam munkát.|I found work through an agency.
regionális|adj|regional|B2|Egy regionális lapnál dolgozik.|She works at a regional paper.
fogyaszt|v|to consume|B1|Itt fogyasztja, vagy elviszi?|Are you eating it here or taking it away?
repülőút|n|flight (a journey by air)|B1|A repülőút kilenc óráig tartott.|The flight took nine hours.
torony|n|tower|A2|Felmásztunk a toronyba.|We climbed up the tower.
valós|adj|real; actual|B2|A film valós eseményeken alapul.|The film is based on real events.
vár|n|castle; fortress|A1|Felsétáltunk a budai várba.|We walked up to Buda Castle.
konkurencia|n|competition (rival firms)|B2|Ebben a szakmában nagy a konkurencia.|There is a lot of competition in this trade.
keskeny|adj|narrow|A2|Keskeny utcán mentünk végig.|We walked down a narrow street.
jóváhagyás|n|approval|B2|A tervhez a főnök jóváhagyása kell.|The plan needs the boss's approval.
felhasználás|n|use; utilisation|B2|Hozzájárulok az adataim felhasználásához.|I consent to the use of my data.
elkövető|n|perpetrator; offender|B2|Az elkövetőt még keresik.|They are still looking for the perpetrator.
szorul|v|to be stuck; to be in need of {valamire}|B2|Szorul az ajtó.|The door is stuck.
felület|n|surface; interface|B2|Az asztal felülete sima.|The surface of the table is smooth.
elesik|v|to fall over; to be killed (in battle)|A2|Elestem a jégen.|I fell over on the ice.
kóstol|v|to taste|A2|Kóstoltál már tokaji bort?|Have you ever tasted Tokaj wine?
ráér|v|to have time {-ni}; to be free|A2|Ráérsz holnap délután?|Are you free tomorrow afternoon?
megérdemel|v|to deserve (fully)|B1|Megérdemled a pihenést.|You deserve the rest.
mutató|n|hand (of a clock); pointer; indicator|B2|Az óra mutatója megállt.|The hand of the clock has stopped.
operációs|adj|operating (of a computer's system)|B2|Milyen operációs rendszert használsz?|What operating system do you use?
barátságos|adj|friendly {valakivel/valakihez}|A2|Barátságos emberek élnek itt.|Friendly people live here.
rohadék|n|[vulgar] bastard
kisebbség|n|minority|B1|Romániában jelentős magyar kisebbség él.|A sizeable Hungarian minority lives in Romania.
középiskola|n|secondary school; high school|A2|Középiskola után dolgozni kezdtem.|After secondary school I started working.
érthető|adj|understandable; clear|B1|Érthető, hogy izgulsz.|It is understandable that you are nervous.
küldetés|n|mission|B2|A küldetés sikerrel járt.|The mission was a success.
elkölt|v|to spend (all of a sum) {valamit, valamire}|B1|Elköltöttem az összes pénzemet.|I've spent all my money.
menet|n|march; course (menet közben: on the way); round (in boxing); ride (at a fair)|B2|A menet a főtérről indult.|The march set off from the main square.
`;
