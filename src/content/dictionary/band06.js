export default `
technika|n|technique; technology
edz|v|to train; to work out||A csapat minden este edz.|The team trains every evening.
kötelesség|n|duty; obligation||Az állampolgárnak jogai és kötelességei vannak.|A citizen has rights and duties.
font|n|pound (money or weight)
kerék|n|wheel
hányszor|adv|how many times||Hányszor járt Magyarországon?|How many times have you been to Hungary?
belé|pron|into him, her or it
alsó|adj|lower||Nézd meg az alsó fiókban!|Look in the bottom drawer!
furgon|n|van
támogató|n|supporter; sponsor
majom|n|monkey
megjegyez|v|to memorise; to remark||Nehezen jegyzem meg a neveket.|I find it hard to remember names.
buta|adj|stupid; silly||Nincs buta kérdés.|There is no such thing as a stupid question.
cserél|v|to exchange; to swap||Cseréljünk helyet!|Let's swap places.
elképzel|v|to imagine; to picture||El sem tudom képzelni.|I can't even imagine it.
fejlett|adj|developed; advanced
évtized|n|decade
szekrény|n|cupboard; wardrobe||A kabátod a szekrényben van.|Your coat is in the wardrobe.
elmélet|n|theory
véletlen|adj|accidental; chance
menyasszony|n|bride; fiancée||A menyasszony fehér ruhát viselt.|The bride wore a white dress.
teljesítmény|n|performance; achievement
album|n|album
elismerés|n|recognition
megállapít|v|to establish; to determine
kiszáll|v|to get out (of a vehicle)||Kiszálltunk az autóból.|We got out of the car.
panasz|n|complaint||Mi a panasza?|What is your complaint?
hála|n|gratitude
felszáll|v|to get on; to take off (of a plane)||Felszállunk a villamosra.|We're getting on the tram.
felhő|n|cloud||Sötét felhők gyülekeznek.|Dark clouds are gathering.
foglalt|adj|taken; engaged; reserved||Ez az asztal foglalt.|This table is reserved.
ügyészség|n|prosecution service
bizonyul|v|to prove to be
lépcső|n|stairs; step||Menjünk a lépcsőn!|Let's take the stairs!
leendő|adj|future; prospective
későn|adv|late||Tegnap későn értem haza.|I got home late yesterday.
mindenesetre|adv|in any case
leszáll|v|to get off; to land||A következő megállónál szállok le.|I'm getting off at the next stop.
időjárás|n|weather||Változékony az időjárás.|The weather is changeable.
sapka|n|cap; woolly hat||Télen sapkát hordok.|I wear a hat in winter.
belépés|n|entry
spanyol|n|Spanish (the language, or a person)
célpont|n|target
mindössze|adv|only; a mere
átszáll|v|to change (trains or buses)||Hol kell átszállni a metróra?|Where do I have to change to the underground?
ottani|adj|of that place
tulajdon|n|property
jogi|adj|legal
bolygó|n|planet
örök|adj|eternal
költségvetés|n|budget
csókol|v|to kiss||Kezét csókolom!|I kiss your hand (a polite greeting to a woman).
lemegy|v|to go down||Lemegyek a pincébe.|I'm going down to the cellar.
nadrág|n|trousers||Felpróbálhatom ezt a nadrágot?|May I try on these trousers?
átnéz|v|to look through; to check over||Az ügyintéző átnézi az iratokat.|The clerk looks through the documents.
hátul|adv|at the back||A gyerekek hátul ülnek.|The children sit in the back.
balra|adv|to the left||A sarkon forduljon balra!|Turn left at the corner.
vevő|n|buyer; customer
amiért|conj|for which; because
kétség|n|doubt
csere|n|exchange
egyaránt|adv|alike; equally
hetente|adv|weekly; every week; per week||Hetente kétszer van magyarórám.|I have a Hungarian lesson twice a week.
térd|n|knee||Megütöttem a térdem.|I have banged my knee.
ítélet|n|verdict; judgement
kisasszony|n|miss; young lady
végső|adj|final; ultimate
fű|n|grass||Le kell nyírni a füvet.|The grass needs mowing.
kirándul|v|to go on a trip; to hike||Hétvégén a hegyekben kirándulunk.|At the weekend we go hiking in the mountains.
ezúttal|adv|this time
hagyomány|n|tradition||Őrizzük a magyar hagyományokat.|We keep Hungarian traditions.
szerencsére|adv|fortunately||Szerencsére senki sem sérült meg.|Fortunately no one was hurt.
kellemetlen|adj|unpleasant||Kellemetlen helyzetbe kerültem.|I found myself in an unpleasant situation.
torok|n|throat||Napok óta fáj a torkom.|I have had a sore throat for days.
korlátoz|v|to limit; to restrict
sportol|v|to do sport||Hetente kétszer sportolok.|I do sport twice a week.
személyesen|adv|in person||A kérelmet személyesen kell beadni.|The application must be submitted in person.
lassú|adj|slow||Lassú az internet.|The internet is slow.
harminc|num|thirty||Harminc perc múlva ott leszek.|I will be there in thirty minutes.
csomó|n|knot; a lot (egy csomó)
ellenfél|n|opponent
kikötő|n|harbour; port
seggfej|n|[vulgar] arsehole
hiába|adv|in vain||Hiába vártam rá.|I waited for him in vain.
elment|v|to save (a file)||Elmentetted a fájlt?|Did you save the file?
mosoly|n|smile||Kedves mosollyal fogadott.|She welcomed me with a kind smile.
fokos|adj|of … degrees
focizik|v|to play football||A fiúk az udvaron fociznak.|The boys are playing football in the yard.
végleg|adv|for good; permanently
elalszik|v|to fall asleep; to oversleep||Elaludtam a vonaton.|I fell asleep on the train.
visszahív|v|to call back||Később visszahívom Önt.|I'll call you back later.
csaknem|adv|nearly
ragasztó|n|glue
kövér|adj|fat||A macskánk túl kövér.|Our cat is too fat.
folyosó|n|corridor||Várjon a folyosón!|Wait in the corridor.
hangulat|n|mood; atmosphere||Jó volt a hangulat a bulin.|The atmosphere at the party was good.
biciklizik|v|to cycle; to ride a bike||Szeretek a Duna mellett biciklizni.|I like cycling along the Danube.
sohasem|adv|never
kísérő|n|companion; escort
érdemel|v|to deserve; to merit
mászik|v|to climb; to crawl||A gyerekek fára másznak.|The children are climbing trees.
viszony|n|relation; affair
nagymama|n|grandmother; grandma||A nagymama rétest süt.|Grandma is baking strudel.
megvár|v|to wait for (until it comes)||Megvárlak a bejáratnál.|I'll wait for you at the entrance.
dráma|n|drama
nyaral|v|to spend the summer holiday||Idén a Balatonnál nyaralunk.|This year we're holidaying at Lake Balaton.
összetett|adj|compound; complex
veszekedik|v|to quarrel||Soha nem veszekedtem a testvéremmel.|I never quarrelled with my brother.
jóváhagy|v|to approve
nyilatkozat|n|declaration; statement||Írja alá a nyilatkozatot!|Sign the declaration.
kávézik|v|to have coffee||A teraszon kávézunk.|We're having coffee on the terrace.
tőke|n|capital (money)
nevetséges|adj|ridiculous
rohadt|adj|rotten; [informal] damned
brazil|adj|Brazilian
támaszt|v|to prop; to lean (something)
megegyezés|n|agreement
garantál|v|to guarantee
teázik|v|to have tea||Délután a nagymamánál teázunk.|In the afternoon we have tea at Grandma's.
döntő|adj|decisive
dupla|adj|double
nyugdíj|n|pension; retirement||Apám jövőre nyugdíjba megy.|My father is retiring next year.
egyezik|v|to match; to agree
kiemel|v|to highlight; to lift out
kalap|n|hat
lelő|v|to shoot down; to shoot dead
részben|adv|partly
tévézik|v|to watch television||Ritkán tévézem.|I rarely watch television.
fogva|postp|from (a time); by virtue of
szuper|adj|super; great
odaér|v|to get there||Tíz perc alatt odaérünk.|We'll get there in ten minutes.
fedélzet|n|deck
rég|adv|long ago; for a long time
suli|n|[informal] school
báty|n|elder brother||A bátyám két évvel idősebb nálam.|My brother is two years older than me.
külváros|n|suburb
felügyelő|n|inspector; supervisor
elítél|v|to condemn; to convict
kisfiú|n|little boy||A kisfiú az anyját keresi.|The little boy is looking for his mother.
szíves|adj|kind; cordial
lóg|v|to hang; to play truant
céloz|v|to aim; to hint
alvás|n|sleep
ébren|adv|awake||Ébren vagy még?|Are you still awake?
hiány|n|lack; shortage
hadnagy|n|lieutenant
pilóta|n|pilot
honlap|n|website
megőrül|v|to go mad
szendvics|n|sandwich||Csináltam szendvicset az útra.|I made sandwiches for the journey.
gyárt|v|to manufacture||Győrben autókat gyártanak.|Cars are made in Győr.
megijed|v|to get frightened||Megijedtem a kutyától.|The dog gave me a fright.
zaj|n|noise||Nem tudok aludni a zajtól.|I cannot sleep for the noise.
megköszön|v|to say thank you for||Szeretném megköszönni a segítségét.|I'd like to thank you for your help.
kilép|v|to step out; to quit||Kiléptem az utcára.|I stepped out into the street.
született|adj|born; née
válás|n|divorce
bevesz|v|to take (medicine); to take in||Bevetted a gyógyszert?|Have you taken the medicine?
megtanít|v|to teach (successfully)||Apám megtanított úszni.|My father taught me to swim.
házi|adj|home-made; domestic||Kóstold meg a házi lekvárt!|Taste the home-made jam!
hívás|n|call
bejárat|n|entrance||A bejáratnál találkozunk.|We will meet at the entrance.
torta|n|cake; gateau||Tortát rendeltem a születésnapjára.|I ordered a cake for her birthday.
ennyire|adv|this much; so
ah|interj|ah
látvány|n|sight; spectacle
képez|v|to train; to form
jogszabály|n|legal regulation
nevel|v|to bring up; to raise||Három gyereket nevelünk.|We're bringing up three children.
rólam|pron|about me
rendkívül|adv|extremely
piszkos|adj|dirty||Piszkos a cipőd.|Your shoes are dirty.
szerkezet|n|structure; mechanism
ráadásul|adv|what is more
határoz|v|to decide; to pass a resolution
szerv|n|organ (of the body or the state)
levág|v|to cut off||A fodrász levágta a hajamat.|The hairdresser cut my hair.
királyság|n|kingdom
havonta|adv|monthly; every month; per month||Havonta fizetjük a lakbért.|We pay the rent monthly.
elől|postp|from in front of; away from
rokon|n|relative||Vannak rokonai Magyarországon?|Do you have relatives in Hungary?
üzen|v|to send word; to leave a message||Mit üzent az édesanyád?|What message did your mother send?
durva|adj|rough; rude
öngyilkos|adj|suicidal
függő|adj|dependent; addicted; hanging
miféle|pron|what sort of
konkrét|adj|specific; concrete
kritikus|adj|critical
katolikus|adj|Catholic
kígyó|n|snake
egymillió|num|one million
határozott|adj|decisive; definite
bennem|pron|in me
emellett|adv|besides this
érdeklődés|n|interest; enquiry
bérel|v|to rent; to hire||Egy kis lakást bérlünk.|We rent a small flat.
hosszabb|adj|longer
megőriz|v|to preserve; to keep safe||A családunk megőrizte a hagyományokat.|Our family has kept the traditions.
érintett|adj|affected; concerned
elválik|v|to get divorced; to part||A szüleim öt éve elváltak.|My parents divorced five years ago.
ural|v|to dominate; to control
miként|adv|how; in what way
számomra|pron|for me
pad|n|bench
cső|n|pipe; tube
udvar|n|yard; courtyard||A gyerekek az udvaron játszanak.|The children are playing in the yard.
odakint|adv|out there
hazaér|v|to get home||Hatra hazaérek.|I'll be home by six.
felség|n|majesty
táj|n|landscape; region||Gyönyörű itt a táj.|The landscape is beautiful here.
bizonytalan|adj|uncertain
diploma|n|degree; diploma||Jogi diplomám van.|I have a law degree.
visszahoz|v|to bring back||Visszahoztam az esernyődet.|I've brought back your umbrella.
együttműködik|v|to cooperate
leesik|v|to fall down; to fall off||A pohár leesett az asztalról.|The glass fell off the table.
özvegy|n|widow; widower||A nagymamám tíz éve özvegy.|My grandmother has been a widow for ten years.
érzékeny|adj|sensitive
fiatalember|n|young man
kötél|n|rope
bérlet|n|season ticket; pass||Havi bérletet szeretnék.|I would like a monthly pass.
ereszt|v|to let go; to leak
elfoglalt|adj|busy||Ezen a héten elfoglalt vagyok.|I am busy this week.
gomb|n|button||Nyomja meg a zöld gombot!|Press the green button.
mese|n|fairy tale; story||Este mesét olvasok a gyerekeknek.|In the evening I read the children a story.
doktornő|n|doctor (a woman)
városi|adj|urban; municipal
olyasmi|pron|something like that
bajnok|n|champion
kever|v|to mix; to stir||Tejfölt keverek a levesbe.|I stir sour cream into the soup.
tőled|pron|[informal] from you
megnyit|v|to open (a shop or an event)||A polgármester megnyitotta a kiállítást.|The mayor opened the exhibition.
reménykedik|v|to be hopeful
őr|n|guard
késés|n|delay; lateness||Elnézést a késésért!|Sorry for the delay!
pofa|n|cheek; gob (coarse)
szakít|v|to tear; to break up (with someone)
felhoz|v|to bring up
letesz|v|to put down; to pass (an exam); to take (an oath)||Ma tettem le az állampolgársági esküt.|I took the citizenship oath today.
mozdul|v|to move; to stir
fantasztikus|adj|fantastic
kiló|n|kilo||Két kilót fogytam.|I have lost two kilos.
tanulmányoz|v|to study (closely)
tábornok|n|general (the rank)
hit|n|faith; belief
másolat|n|copy||Másolatot készítettem az útlevelemről.|I made a copy of my passport.
tegnapi|adj|yesterday's
villa|n|fork; villa||Leejtettem a villámat.|I have dropped my fork.
jövőre|adv|next year||Jövőre Szegedre költözünk.|We are moving to Szeged next year.
elfogy|v|to run out; to be used up||Elfogyott a kenyér.|The bread has run out.
igenis|part|yes, sir; indeed it is
beleegyezik|v|to consent; to agree to||A szülők beleegyeztek a házasságba.|The parents consented to the marriage.
szőke|adj|blond; fair-haired||Ki az a szőke lány?|Who is that blonde girl?
miénk|pron|ours||Az a ház a miénk.|That house is ours.
abszolút|adv|absolutely
hárman|num|three (people); the three of us, you or them
gyerekkor|n|childhood||A gyerekkoromat Újvidéken töltöttem.|I spent my childhood in Novi Sad.
óriás|n|giant
randi|n|date (romantic, informal)
keserű|adj|bitter||Keserű ez az orvosság.|This medicine is bitter.
meghall|v|to hear; to catch (a sound)||Nem hallottam meg a csengőt.|I didn't hear the bell.
bárhol|adv|anywhere||Bárhol el tudok aludni.|I can fall asleep anywhere.
golyó|n|ball; bullet
ízlik|v|to taste good||Hogy ízlik a leves?|How do you like the soup?
kerek|adj|round
izgul|v|to be nervous; to be excited||Izgulok a vizsga miatt.|I'm nervous about the exam.
kipróbál|v|to try out; to test||Kipróbáltam egy új receptet.|I tried out a new recipe.
gyomor|n|stomach
cukor|n|sugar||Nem kérek cukrot.|No sugar for me, thank you.
süllyed|v|to sink
kívül|adv|outside; on the outside
klub|n|club
tanuló|n|pupil; learner
fürdő|n|baths; spa; bath||Budapest a fürdőiről híres.|Budapest is famous for its baths.
hordó|n|barrel
rejt|v|to hide; to conceal
szándékozik|v|to intend||Magyarországon szándékozik élni?|Do you intend to live in Hungary?
érdeklődik|v|to enquire; to be interested||Érdeklődöm a népzene iránt.|I'm interested in folk music.
gyakorlatilag|adv|practically
meghatároz|v|to define; to determine
lengyel|adj|Polish
nálam|pron|at my place; on me; than me
türelem|n|patience||Egy kis türelmet kérek.|A little patience, please.
automata|n|vending machine; cash machine
polc|n|shelf||Tedd vissza a könyvet a polcra!|Put the book back on the shelf!
lakosság|n|population
jelöl|v|to mark; to nominate
annál|pron|at that; than that
ajak|n|lip
kórus|n|choir
teszt|n|test
bébi|n|[informal] baby
fellépés|n|appearance (on stage); manner
olimpia|n|the Olympics
áruház|n|department store
vezérigazgató|n|chief executive
kikapcsol|v|to switch off||Kérem, kapcsolja ki a telefonját!|Please switch off your phone.
erőfeszítés|n|effort
mínusz|adv|minus
zárt|adj|closed
sivatag|n|desert
kenyér|n|bread||Vágj egy szelet kenyeret!|Cut a slice of bread!
autós|n|motorist
feled|v|to forget (literary)
járda|n|pavement
védekezik|v|to defend oneself
alapos|adj|thorough
medve|n|bear
őrmester|n|sergeant
vásárlás|n|shopping; purchase
mozgalom|n|movement (social or political)
parkoló|n|car park||Megtelt a parkoló.|The car park is full.
túlságosan|adv|too; excessively
átjön|v|to come over||Gyertek át hozzánk vasárnap!|Come over to our place on Sunday.
toll|n|pen; feather||Kék tollal írja alá!|Sign it with a blue pen.
kastély|n|mansion; palace; castle (unfortified)
hiteles|adj|certified; authentic; credible||Hiteles másolatot kérnek.|They ask for a certified copy.
kategória|n|category
feltételez|v|to assume; to suppose
rendszeres|adj|regular
külügyminiszter|n|foreign minister
kanapé|n|sofa||Elaludtam a kanapén.|I fell asleep on the sofa.
megfizet|v|to pay for; to afford
máskor|adv|another time||Majd máskor elmesélem.|I will tell you about it another time.
árverés|n|auction
lift|n|lift; elevator||Nem működik a lift.|The lift is not working.
szoftver|n|software
csatorna|n|channel; canal; drain
talp|n|sole (of the foot)
jelzálog|n|mortgage
akkora|pron|that big; so big
szomszédos|adj|neighbouring||Sok magyar él a szomszédos országokban.|Many Hungarians live in the neighbouring countries.
eldob|v|to throw away||Ne dobd el a jegyet!|Don't throw the ticket away.
másképp|adv|differently||Én ezt másképp látom.|I see this differently.
menny|n|heaven
havi|adj|monthly
tavasz|n|spring||Tavasszal virágoznak a fák.|The trees blossom in spring.
barátság|n|friendship||Régi barátság köt össze minket.|An old friendship binds us together.
elöl|adv|in front; at the front||Elöl van még hely.|There is still room at the front.
hazugság|n|lie
próbálkozik|v|to make attempts; to have a go
konzervatív|adj|conservative
övé|pron|his; hers||A kék bicikli az övé.|The blue bicycle is hers.
laboratórium|n|laboratory
sejt|v|to suspect; to guess
társadalmi|adj|social
hangsúly|n|stress; emphasis
győztes|n|winner
szépség|n|beauty
bennünket|pron|us (as the object)
egyúttal|adv|at the same time
plakát|n|poster
megtámad|v|to attack; to contest
tilt|v|to forbid; to prohibit
mostantól|adv|from now on
arat|v|to harvest; to reap
búcsúzik|v|to say goodbye||A vendégek a háziaktól búcsúznak.|The guests are saying goodbye to their hosts.
szorgalmas|adj|hard-working||Szorgalmas diák volt.|He was a hard-working student.
sül|v|to be baking; to be roasting||A kalács a sütőben sül.|The sweet loaf is baking in the oven.
mérföld|n|mile
részére|postp|for (the use of)
közülük|pron|from among them
kaja|n|food; [informal] grub
gyógyszertár|n|pharmacy||Hol a legközelebbi gyógyszertár?|Where is the nearest pharmacy?
édesapa|n|father (respectful)||Hol született az édesapja?|Where was your father born?
ábrázol|v|to depict
bár|n|bar (for drinks)
amiatt|adv|because of that
vizsga|n|exam||Átmentem a vizsgán!|I passed the exam!
kit|pron|whom
minek|pron|what for; to what
hatvan|num|sixty
lecke|n|homework; lesson||Kész a leckéd?|Is your homework done?
tájékoztatás|n|information; briefing
erősödik|v|to grow stronger
futás|n|running
könnyebb|adj|easier; lighter
ezredes|n|colonel
őszintén|adv|honestly; sincerely
pince|n|cellar||A bort a pincében tartjuk.|We keep the wine in the cellar.
menetrend|n|timetable||Megnézem a menetrendet.|I will check the timetable.
rosszabb|adj|worse
utánanéz|v|to look into; to look up||Utánanézek a menetrendnek.|I'll look up the timetable.
tünet|n|symptom
unatkozik|v|to be bored||Soha nem unatkozom.|I'm never bored.
kötelez|v|to oblige
cent|n|cent
bomba|n|bomb
dohányzik|v|to smoke (tobacco)||Itt tilos dohányozni.|Smoking is forbidden here.
gyümölcs|n|fruit||Nyáron olcsóbb a gyümölcs.|Fruit is cheaper in summer.
vitatkozik|v|to argue; to debate||Nem akarok veled vitatkozni.|I don't want to argue with you.
elárul|v|to reveal; to betray
bevezet|v|to introduce (a rule); to lead in
ügynökség|n|agency
fogyaszt|v|to consume||Itt fogyasztja, vagy elviszi?|Are you eating it here or taking it away?
torony|n|tower||Felmásztunk a toronyba.|We climbed up the tower.
valós|adj|real; actual
vár|n|castle||Felsétáltunk a budai várba.|We walked up to Buda Castle.
keskeny|adj|narrow||Keskeny utcán mentünk végig.|We walked down a narrow street.
szorul|v|to be stuck; to be in need of
elesik|v|to fall over||Elestem a jégen.|I fell over on the ice.
kóstol|v|to taste||Kóstoltál már tokaji bort?|Have you ever tasted Tokaj wine?
ráér|v|to have time; to be free||Ráérsz holnap délután?|Are you free tomorrow afternoon?
megérdemel|v|to deserve (fully)
barátságos|adj|friendly||Barátságos emberek élnek itt.|Friendly people live here.
rohadék|n|[vulgar] bastard
kisebbség|n|minority||Romániában jelentős magyar kisebbség él.|A sizeable Hungarian minority lives in Romania.
középiskola|n|secondary school||Középiskola után dolgozni kezdtem.|After secondary school I started working.
érthető|adj|understandable
küldetés|n|mission
elkölt|v|to spend (all of a sum)||Elköltöttem az összes pénzemet.|I've spent all my money.
menet|n|march; course; round
`;
