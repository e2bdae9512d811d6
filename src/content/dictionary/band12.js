export default `
felszámolás|n|liquidation; elimination|B2|A cég felszámolás alatt áll.|The firm is in liquidation.
szakvélemény|n|expert opinion|B2|A bíróság szakvéleményt kért.|The court asked for an expert opinion.
értékesítés|n|sales; selling|B2|Az értékesítésben dolgozom.|I work in sales.
üzemeltető|n|operator (a firm)|B2|A parkoló üzemeltetője emelte az árakat.|The operator of the car park raised the prices.
bikaviadal|n|bullfight|B2|Még sosem láttam bikaviadalt.|I have never seen a bullfight.
törekvés|n|endeavour; aspiration|B2|Támogatjuk ezt a törekvést.|We support this endeavour.
kontinentális|adj|continental|B2|Magyarország éghajlata kontinentális.|Hungary's climate is continental.
leányvállalat|n|subsidiary|B2|A cégnek Győrben is van leányvállalata.|The firm has a subsidiary in Győr too.
kőolaj|n|crude oil; petroleum|B2|Emelkedik a kőolaj ára.|The price of crude oil is rising.
megelőzés|n|prevention|B2|A megelőzés olcsóbb, mint a kezelés.|Prevention is cheaper than treatment.
világrekord|n|world record|B2|Az úszó új világrekordot állított fel.|The swimmer set a new world record.
pénzügyminisztérium|n|ministry of finance|B2|A pénzügyminisztériumban dolgozik.|He works at the ministry of finance.
kifizetés|n|payment; payout|B2|A kifizetés néhány napig tart.|The payment takes a few days.
memóriakártya|n|memory card|B2|Megtelt a memóriakártya.|The memory card is full.
államosít|v|to nationalise; to nationalize|B2|A háború után államosították a gyárat.|They nationalised the factory after the war.
hozzájárulás|n|consent; contribution|B2|Ehhez mindkét szülő hozzájárulása kell.|This needs the consent of both parents.
talapzat|n|pedestal; plinth|B2|A szobor magas talapzaton áll.|The statue stands on a high pedestal.
értékesít|v|[formal] to sell; [formal] to market|B2|A cég külföldön is értékesíti a termékeit.|The firm sells its products abroad too.
ütés|n|blow; hit; stroke|B2|Erős ütés érte a fejét.|A hard blow struck his head.
őrség|n|guard; watch|B2|Délben váltják az őrséget.|The guard is changed at noon.
hozzámegy|v|to marry (a man) {valakihez}|B1|A nővérem hozzáment egy magyar férfihoz.|My elder sister married a Hungarian man.
retteg|v|to be terrified {valakitől/valamitől}; to dread {valamitől}|B2|Rettegek a pókoktól.|I am terrified of spiders.
elsöprő|adj|overwhelming; sweeping|B2|Elsöprő győzelmet arattak.|They won an overwhelming victory.
stúdió|n|studio|B1|A dalt egy kis stúdióban vették fel.|The song was recorded in a small studio.
ronda|adj|[informal] ugly; [informal] nasty|B1|Ronda idő van.|The weather is nasty.
verekedik|v|to fight {valakivel}; to brawl|B1|A fiúk az udvaron verekedtek.|The boys were fighting in the yard.
hozzáférés|n|access|B2|Nincs hozzáférésem a rendszerhez.|I have no access to the system.
forgatókönyv|n|screenplay; scenario|B2|Ki írta a film forgatókönyvét?|Who wrote the film's screenplay?
érintetlen|adj|untouched; unspoilt|B2|A torta érintetlen maradt.|The cake was left untouched.
hetes|adj|number seven; … weeks old|A2|A hetes busszal megyek.|I am going by the number seven bus.
visszaér|v|to arrive back|B1|Délre visszaérek.|I will arrive back by noon.
mentális|adj|mental|B2|A mentális egészség is fontos.|Mental health is important too.
egyfolytában|adv|non-stop|B1|Két napja egyfolytában esik.|It has been raining non-stop for two days.
benéz|v|to look in {valahova}; to drop in {valakihez}|B1|Benéztem az ablakon.|I looked in at the window.
cimbora|n|[informal] pal|B2|Régi cimborák vagyunk.|We are old pals.
őrs|n|police post; patrol|B2|Bevitték az őrsre.|He was taken to the police post.
vécé|n|toilet; restroom|A1|Hol van a vécé?|Where is the toilet?
tengerentúl|n|overseas|B2|A család a tengerentúlra költözött.|The family moved overseas.
ered|v|to originate {valamiből}; to rise (of a river) {valahol}|B2|Ez a szó a latinból ered.|This word originates from Latin.
fotózás|n|photography; photo shoot|B1|A fotózás a hobbim.|Photography is my hobby.
szonda|n|probe; breathalyser|B2|A szonda elérte a Marsot.|The probe has reached Mars.
felette|pron|above him; above her; above it|B1|Ki lakik felette?|Who lives above him?
passzol|v|[informal] to go with (match) {valamihez}; [informal] to fit; to pass (a ball) {valakinek}|B2|Ez a cipő passzol a ruhádhoz.|These shoes go with your dress.
leállít|v|to stop (something); to switch off (an engine)|B1|Állítsa le a motort!|Stop the engine.
rejtélyes|adj|mysterious|B2|Rejtélyes levelet kaptam.|I have received a mysterious letter.
megrendez|v|to stage; to hold (an event)|B2|A fesztivált minden nyáron megrendezik.|They stage the festival every summer.
szerencsétlenség|n|misfortune; disaster|B2|Nagy szerencsétlenség érte a családot.|A great misfortune befell the family.
idegesítő|adj|annoying|B1|Idegesítő ez a zaj.|This noise is annoying.
bunkó|adj|[informal] boorish; [informal] rude|B2|A pincér bunkó volt.|The waiter was boorish.
hozzászokik|v|to get accustomed to {valamihez}; to get used to {valamihez}|B1|Hamar hozzászoktam a hideghez.|I soon got accustomed to the cold.
trófea|n|trophy|B2|A csapat hazavitte a trófeát.|The team took the trophy home.
névtelen|adj|anonymous; nameless|B2|Névtelen levél érkezett.|An anonymous letter arrived.
megragad|v|to grab; to seize|B2|Megragadta a karomat.|He grabbed my arm.
beszállás|n|boarding|B1|A beszállás tízkor kezdődik.|Boarding begins at ten.
robbant|v|to detonate; to blast|B2|A bányában délben robbantanak.|They blast in the mine at noon.
konferencia|n|conference|B1|Jövő héten konferenciára utazom.|I am travelling to a conference next week.
ülő|adj|sitting; sedentary|B2|Az ablaknál ülő hölgy a tanárom.|The lady sitting by the window is my teacher.
mami|n|[informal] mummy; [informal] mommy; [informal] granny|B1|Mami, éhes vagyok!|Mummy, I am hungry!
alatta|pron|under him; under her; under it|A2|Ott az asztal, alatta alszik a kutya.|There is the table, and the dog is asleep under it.
hírügynökség|n|news agency|B2|A hírt egy hírügynökség közölte.|A news agency published the story.
kapacitás|n|capacity|B2|A gyár teljes kapacitással működik.|The factory is working at full capacity.
negyedév|n|quarter (of a year)|B2|Az első negyedévben nőtt a forgalom.|Turnover grew in the first quarter.
birtoklás|n|possession|B2|A fegyver birtoklása engedélyhez kötött.|Possession of a weapon needs a licence.
aggaszt|v|to worry (someone)|B2|Aggaszt az egészsége.|His health worries me.
tabletta|n|tablet; pill|A2|Naponta két tablettát vegyen be!|Take two tablets a day.
megerősítés|n|confirmation; reinforcement|B2|Levélben küldünk megerősítést.|We will send confirmation by letter.
felfal|v|to devour; to gobble up|B2|A kutya felfalta a kolbászt.|The dog devoured the sausage.
szokványos|adj|ordinary; conventional|B2|Ez nem szokványos eset.|This is not an ordinary case.
érkező|adj|arriving; incoming|B2|Az érkező utasok itt várakoznak.|Arriving passengers wait here.
menedzser|n|manager|B1|Egy banknál vagyok menedzser.|I am a manager at a bank.
párszor|adv|a few times|B1|Párszor már találkoztunk.|We have met a few times.
néppárt|n|people's party|B2|A néppárt megnyerte a választást.|The people's party won the election.
elvág|v|to cut through; to cut (by accident)|B1|Ollóval vágtam el a szalagot.|I cut through the ribbon with scissors.
koszos|adj|dirty; grubby|A2|Koszos a cipőd.|Your shoes are dirty.
készenlét|n|readiness; standby|B2|A mentők készenlétben állnak.|The ambulances are on standby.
hibrid|adj|hybrid|B2|Hibrid autót vettünk.|We bought a hybrid car.
ékszer|n|jewellery; jewelry; piece of jewellery|B1|Nem hordok ékszert.|I do not wear jewellery.
ünneplés|n|celebration; celebrating|B1|Az ünneplés reggelig tartott.|The celebration lasted till morning.
csónak|n|boat (small and open)|A2|Csónakot béreltünk a tavon.|We hired a boat on the lake.
haláleset|n|death (a case of it)|B2|Haláleset történt a családban.|There has been a death in the family.
mágia|n|magic|B2|Nem hiszek a mágiában.|I do not believe in magic.
mindörökre|adv|for ever and ever|B2|Mindörökre hálás leszek.|I will be grateful for ever and ever.
gyógyszerészeti|adj|pharmaceutical|B2|Gyógyszerészeti tanulmányokat folytat.|She is studying pharmacy.
vacak|adj|[informal] lousy; [informal] shoddy|B2|Vacak napom volt.|I have had a lousy day.
rendellenesség|n|abnormality; disorder|B2|Az orvos nem talált rendellenességet.|The doctor found no abnormality.
elülső|adj|front|B2|Az épület elülső része régebbi.|The front part of the building is older.
füst|n|smoke|A2|Füst száll a kéményből.|Smoke is rising from the chimney.
hátralévő|adj|remaining|B2|A hátralévő időben gyakorolunk.|We will practise in the remaining time.
lelkesedés|n|enthusiasm|B2|Nagy lelkesedéssel tanul.|She studies with great enthusiasm.
mozgat|v|to move (something)|B1|Tudja mozgatni az ujjait?|Can you move your fingers?
koponya|n|skull|B2|A koponya védi az agyat.|The skull protects the brain.
gatya|n|[informal] underpants; [informal] trousers|B2|Vegyél tiszta gatyát!|Put on clean underpants.
sátán|n|Satan|B2|A sátán megkísértette.|Satan tempted him.
sűrű|adj|thick (of liquids); dense|B1|Reggel sűrű köd volt.|There was thick fog in the morning.
elüt|v|to run over; to knock down|B1|Majdnem elütött egy autó.|A car nearly ran me over.
nesze|interj|[informal] here, take it|B2|Nesze, itt a kulcs!|Here, take the key.
tengerpart|n|seaside; beach; coast|A2|A tengerparton nyaraltunk.|We spent our holiday at the seaside.
ránéz|v|to look at {valakire/valamire}; to glance at {valakire/valamire}|B1|Ránéztem az órára.|I looked at the clock.
lökés|n|push; shove
szevasz|interj|[informal] hi; [informal] bye
köztudott|adj|widely known
időzít|v|to time; to schedule
elnevezés|n|name; designation
civil|adj|civilian; civil (of society)
meggyilkolás|n|murder; assassination
föderáció|n|federation
nyugtalanító|adj|worrying; disturbing
felbecsülhetetlen|adj|priceless; inestimable
arrébb|adv|further over; out of the way
egyezség|n|agreement; settlement
változtatás|n|change (one that is made); alteration
kiút|n|way out
áramkör|n|circuit (electrical)
egyből|adv|straight away
hülyéskedik|v|[informal] to fool around; [informal] to be kidding
közvetítő|n|mediator; intermediary; agent
lenyűgöz|v|to fascinate; to impress
visszatérő|adj|recurring; returning
addigra|adv|by then
rendszám|n|registration number (of a car); number plate; license plate
fogadás|n|reception; bet
fennáll|v|[formal] to exist; [formal] to be in force
romlik|v|to get worse; to go off; to spoil
pszichológia|n|psychology
katasztrofális|adj|catastrophic; disastrous
előkészület|n|preparation
elkötelezettség|n|commitment
folt|n|stain; patch
fölé|postp|to above; over|A2|Az ágy fölé akasztottam a képet.|I hung the picture above the bed.
dumál|v|[informal] to chatter; [informal] to natter
aggasztó|adj|worrying; alarming
szabadít|v|to free; to liberate
kétes|adj|dubious; doubtful
fém|n|metal
lök|v|to shove; to push
látomás|n|vision (an apparition)
köthető|adj|linked {valakihez/valamihez}; attributable {valakihez/valamihez}
fokoz|v|to increase; to intensify
odáig|adv|as far as that
pedofil|adj|paedophile; pedophile
megsért|v|to offend; to violate
evolúció|n|evolution
jelvény|n|badge
divat|n|fashion
bot|n|stick
roham|n|attack (of an illness); fit (a seizure); charge (in battle)
életmentő|adj|life-saving
krízis|n|crisis
jen|n|yen
megsértés|n|violation; insult
lejjebb|adv|lower down
nélkülem|pron|without me
fekvő|adj|lying; situated
marketing|n|marketing
nyír|v|to mow; to clip
hurrá|interj|hurray
fejezet|n|chapter
adatbázis|n|database
kontroll|n|control; check-up
műanyag|n|plastic
áldás|n|blessing
imént|adv|a moment ago
német|n|German (the language, or a person)|A1|Az iskolában németet tanultam.|I learnt German at school.
karácsonyi|adj|Christmas|A2|Megvettem a karácsonyi ajándékokat.|I have bought the Christmas presents.
esélyegyenlőség|n|equal opportunities
kétszeres|adj|double; two-time
egyetemi|adj|university|A2|A húgom egyetemi hallgató.|My younger sister is a university student.
emelés|n|raising; rise (in pay or prices); lifting
menedék|n|shelter; refuge
zavaros|adj|confused; murky
tanulás|n|learning; studying|A1|A tanulás sok időt vesz el.|Learning takes a lot of time.
tartás|n|posture; keeping (of animals); dignity
ösztön|n|instinct
reménytelen|adj|hopeless
üzletel|v|to do deals; to trade
kiváltság|n|privilege
odaadó|adj|devoted
varázslatos|adj|magical
tüdő|n|lung
tiltakozás|n|protest
becsap|v|to deceive; to slam
okozó|n|cause; person responsible
zacskó|n|small bag
terepjáró|n|off-road vehicle; SUV
védekező|adj|defensive
bennünk|pron|in us
szakad|v|to tear; to pour (of rain)
bánat|n|sorrow
kormányzati|adj|governmental
feljebb|adv|higher up
közeleg|v|to draw near
árva|adj|orphaned; orphan
pápa|n|pope
követség|n|embassy; legation
szertartás|n|ceremony
tálib|adj|Taliban
túlélő|n|survivor
beállít|v|to set; to adjust
egyedi|adj|unique; individual
vezeték|n|wire; pipe
kalóz|n|pirate
makacs|adj|stubborn
elfeled|v|[formal] to forget
készülő|adj|in preparation; forthcoming
pihenés|n|rest|A2|Szükségem van egy kis pihenésre.|I need a little rest.
nélkülözhetetlen|adj|indispensable
eltávolít|v|to remove
szégyenletes|adj|shameful; disgraceful
ambiciózus|adj|ambitious
magabiztos|adj|self-confident
kuss|interj|[vulgar] shut up
cirkusz|n|circus
finn|adj|Finnish
puszi|n|kiss (on the cheek)|A2|Adj egy puszit a nagyinak!|Give Granny a kiss.
becsület|n|honour; honor; integrity
kurzus|n|course (of study)
gróf|n|count; earl
farmer|n|jeans; farmer
ovális|adj|oval
üzletember|n|businessman
ér|n|blood vessel; brook
méghozzá|adv|what is more; and at that
jövőbeni|adj|future
üdvözlő|adj|welcoming; greeting
rocksztár|n|rock star
jövedelmező|adj|profitable; lucrative
ellenállás|n|resistance
sitt|n|rubble; [informal] prison
újonc|n|recruit; newcomer
soká|adv|for long; not for a long time yet
meghatározó|adj|decisive; defining
módosítás|n|modification; amendment
próbálkozás|n|attempt
megítél|v|to judge; to award
írásos|adj|written
felemel|v|to lift up; to raise
tűnő|adj|seeming {valaminek}; fleeting
hangár|n|hangar
cápa|n|shark
nehezedik|v|to weigh on {valakire/valamire}; to get harder
mégiscsak|adv|after all; all the same
hun|n|Hun
láda|n|crate; chest (a box)
bizonytalanság|n|uncertainty; insecurity
vérfürdő|n|bloodbath
boldogul|v|to get on; to manage {valamivel}
meglátás|n|insight; view
esküdtszék|n|jury
felejthetetlen|adj|unforgettable
álmatlan|adj|sleepless
majdhogynem|adv|very nearly
összesség|n|totality; the whole
eh|interj|bah
kifutó|n|catwalk; runway; run (for animals)
taxisofőr|n|taxi driver
oxigén|n|oxygen
forgalmaz|v|to distribute (goods); to sell
személyi|adj|personal; [informal] ID card (short for személyi igazolvány)
ugyancsak|adv|likewise; also; very much
lenéz|v|to look down; to look down on {valakit}
eltérés|n|difference; deviation
jócskán|adv|considerably; well (over or past)
frász|n|[informal] fright; [informal] slap
visszavon|v|to withdraw; to revoke
fizikus|n|physicist
buzi|n|[vulgar] slur for a gay man
szenvedő|adj|suffering {valamiben}; passive (in grammar)
whisky|n|whisky
megkövetel|v|to require {valamit, valakitől}; to demand
mostanság|adv|nowadays
felszabadító|adj|liberating
kamu|adj|[informal] fake; [informal] bogus
erőmű|n|power station; power plant
forduló|n|round (of a contest); turn; landing (on stairs)
kiegészítő|n|accessory; supplement
külpolitika|n|foreign policy
kinn|adv|outside
választék|n|selection; range; parting (in hair)
lopás|n|theft
átalakulás|n|transformation
jellem|n|character (of a person)
vesztes|n|loser
nedves|adj|damp; wet
pajzs|n|shield
csaló|n|cheat; swindler; fraudster
hallgatás|n|silence (not speaking); listening
kedvez|v|to favour {valakinek/valaminek}; to favor {valakinek/valaminek}
billió|num|trillion
fejlődő|adj|developing
kizáró|adj|disqualifying; excluding
relatív|adj|relative
végrehajtó|n|bailiff; executor
magatartás|n|behaviour; behavior; conduct
rasszizmus|n|racism
irracionális|adj|irrational
rács|n|bars; grid
ateista|n|atheist
megnyitó|n|opening ceremony
földönkívüli|adj|extraterrestrial
átadás|n|handover; opening (of a new building)
bajnokság|n|championship
figyelmes|adj|attentive; considerate
feltételezhető|adj|presumable
nagyságú|adj|of … size
egyszóval|adv|in short
tüntetés|n|demonstration; protest
bíz|v|to entrust {valamit, valakire}
feltétlen|adj|unconditional
helytálló|adj|valid (of a claim); correct
univerzális|adj|universal
kiindul|v|to start out {valamiből}
ellentmondás|n|contradiction
spekuláció|n|speculation
apuci|n|[informal] daddy
bekezdés|n|paragraph
nyers|adj|raw; blunt
ima|n|prayer
fölötti|adj|above; over (an age or amount)
díszlet|n|set (on stage); scenery
nyakkendő|n|tie (worn at the neck); necktie
megemlít|v|to mention (in passing)
poén|n|punchline; [informal] joke
igazságtalan|adj|unjust; unfair
cselekmény|n|plot; [formal] act
nyaklánc|n|necklace
mindemellett|adv|nevertheless; besides all this
kétely|n|doubt
jelentéktelen|adj|insignificant
járható|adj|passable; viable
cigaretta|n|cigarette
problémás|adj|problematic
útközben|adv|on the way
csillogás|n|glitter; sparkle
felhívás|n|appeal; call (to the public)
osztályos|adj|in the … year (at school)
méltóságteljes|adj|dignified
négyszáz|num|four hundred
zsír|n|fat; lard
ismétlődő|adj|repeated; recurring
tartalmazó|adj|containing
tradicionális|adj|traditional
tettet|v|to pretend; to feign
kulcsszó|n|keyword
olvasható|adj|legible; readable
ösztönöz|v|to encourage {valakit, valamire}; to stimulate
körültekintő|adj|careful; prudent
tüntető|n|demonstrator; protester
mennyország|n|heaven
szerény|adj|modest
kibaszott|adj|[vulgar] fucking
kapus|n|goalkeeper; doorman
hatos|adj|number six
felgyorsul|v|to speed up
cica|n|cat (affectionate); kitten
földi|adj|earthly
aljas|adj|vile; mean
bevezető|n|introduction
igényes|adj|demanding; of high quality
történész|n|historian
stabilizál|v|to stabilise; to stabilize
megdönt|v|to overthrow; to break (a record); to tilt
malária|n|malaria
nézve|postp|regarding; for (with -ra/-re)
napirend|n|agenda; daily routine
igazgatótanács|n|board of directors
feltüntet|v|[formal] to state (on a form); [formal] to indicate
megzavar|v|to disturb; to confuse
orvoslás|n|medicine (the practice); remedying
aktivál|v|to activate
csúszás|n|slipping; delay
eljátszik|v|to play (a piece or role); to gamble away
hitelkártya|n|credit card|A2|Fizethetek hitelkártyával?|May I pay by credit card?
újságírás|n|journalism
ajánlott|adj|recommended; registered (of post)
kötény|n|apron
kibír|v|to bear; to withstand
cunami|n|tsunami
öltözék|n|attire; outfit
ejtőernyő|n|parachute
misszió|n|mission
nézet|n|view; opinion
nocsak|interj|well, well
lánc|n|chain
megválik|v|to part with {valakitől/valamitől}
alábbi|adj|following; below
öregedés|n|ageing; aging
fordulópont|n|turning point
inspiráció|n|inspiration
megpróbáltatás|n|ordeal
érezhető|adj|noticeable; perceptible
pornó|n|porn
szüntelen|adj|ceaseless
szlogen|n|slogan
bensőséges|adj|intimate
visszafordíthatatlan|adj|irreversible
kollekció|n|collection
semelyik|pron|none of them
acél|n|steel
újból|adv|again; afresh
kiver|v|to knock out; to drive out
sehogy|adv|in no way
fogékony|adj|receptive {valamire}; susceptible {valamire}
nyíl|n|arrow
hatékonyság|n|efficiency; effectiveness
privát|adj|private
kortárs|adj|contemporary
fűz|v|to thread; to lace; to attach (a remark or hope) {valamit, valamihez}
manipuláció|n|manipulation
fellelhető|adj|to be found
elnyomó|adj|oppressive
idény|n|season (for a sport or crop)
mecset|n|mosque
szakmai|adj|professional
horizont|n|horizon
átjár|v|to go over regularly {valahova}; to permeate
végzés|n|order (of a court or authority)
alapanyag|n|raw material; ingredient
megkülönböztetés|n|discrimination; distinction
négyezer|num|four thousand
gusztustalan|adj|disgusting
előd|n|predecessor; forebear
kicsike|adj|tiny; little
kiváltképp|adv|especially
legális|adj|legal
vélekedik|v|to hold an opinion {valamiről}
bebizonyosodik|v|to be proved
elvár|v|to expect (of someone) {valamit, valakitől}
hitelesség|n|authenticity; credibility
karöltve|adv|arm in arm {valakivel}; jointly {valakivel}
elfogadás|n|acceptance; adoption (of a law)
mindannyiunk|pron|all of us; of us all|B2|Ez mindannyiunk érdeke.|This is in the interest of all of us.
`;
