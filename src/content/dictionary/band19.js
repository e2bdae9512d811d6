export default `
dörög|v|to thunder
szitál|v|to drizzle; to sift
beborul|v|to cloud over
kisüt|v|to come out (of the sun); to fry
esteledik|v|to draw towards evening
megázik|v|to get wet (in the rain)
napozik|v|to sunbathe
strandol|v|to spend time at the beach or lido
üdül|v|to be on holiday
sátorozik|v|to camp in a tent
autózik|v|to go by car; to go for a drive
buszozik|v|to go by bus
vonatozik|v|to go by train
szánkózik|v|to go sledging
kosárlabdázik|v|to play basketball
kézilabdázik|v|to play handball
futballozik|v|to play football; to play soccer
jógázik|v|to do yoga
drukkol|v|to root for {valakinek}; to keep one's fingers crossed {valakinek}
hegedül|v|to play the violin
dobol|v|to drum
dúdol|v|to hum
lefényképez|v|to take a photo of
lerajzol|v|to make a drawing of
színez|v|to colour
hímez|v|to embroider
horgol|v|to crochet
olvasgat|v|to read a little; to browse
lustálkodik|v|to laze about
átalszik|v|to sleep through
megpihen|v|to take a rest
éjszakázik|v|to stay overnight; to stay up all night
lefordul|v|to turn off (a road)
leparkol|v|to park (the car)
dudál|v|to sound the horn
átúszik|v|to swim across
hazakísér|v|to see home
lehoz|v|to bring down
visszakér|v|to ask for (something) back {valamit, valakitől}
bekér|v|to request (documents) officially
tájékozódik|v|to find one's way; to get information {valamiről}
kibérel|v|to rent; to hire (a particular thing)
alkuszik|v|to haggle {valakivel, valamire}
takarékoskodik|v|to economise {valamivel}
megspórol|v|to save (a sum)
átvált|v|to convert (currency) {valamit, valamire}; to switch over {valamire}
számláz|v|to invoice
törleszt|v|to pay off in instalments
megajándékoz|v|to present with a gift {valakit, valamivel}
előfizet|v|to subscribe (for a fee) {valamire}
reklamál|v|to make a complaint
exportál|v|to export
importál|v|to import
túlórázik|v|to work overtime
sztrájkol|v|to be on strike
megműt|v|to perform surgery on
beolt|v|to vaccinate {valakit, valami ellen}
bedagad|v|to swell up
masszíroz|v|to massage
megszerkeszt|v|to draw up; to edit
összehív|v|to convene
kivitelez|v|to carry out; to construct
lehel|v|to breathe (on something)
siklik|v|to glide
simít|v|to smooth
hígít|v|to dilute
visít|v|to shriek
becsukódik|v|to close; to swing shut
visszaigazol|v|to confirm (a booking or receipt)
befest|v|to paint; to dye
megfest|v|to paint (a picture)
meglocsol|v|to water; to sprinkle (at Easter)
megöntöz|v|to water (plants)
megpucol|v|to peel; to clean
megmelegít|v|to warm up (food)
felforral|v|to bring to the boil
megfő|v|to get cooked
megszomjazik|v|to get thirsty
megfésülködik|v|to comb one's hair
megborotválkozik|v|to have a shave
felbont|v|to open (a letter or bottle); to terminate (a contract)
kibont|v|to unwrap; to undo
összehajt|v|to fold up
átfolyik|v|to flow through
megoperál|v|to operate on
belerak|v|to put into {valamit, valamibe}
felrak|v|to put up; to load
elrak|v|to put away
továbbad|v|to pass on
továbbutazik|v|to travel on
visszautazik|v|to travel back
megismertet|v|to acquaint (someone) with {valakit, valamivel}
átszámol|v|to count again; to convert (a sum)
elcserél|v|to exchange {valamit, valamire}; to swap by mistake
visszavált|v|to return for a refund; to change back
átszervez|v|to reorganise
deportál|v|to deport
emigrál|v|to emigrate; to go into exile
disszidál|v|to defect; to leave the country illegally
komponál|v|to compose
szünetel|v|to be suspended; to pause
megszárít|v|to dry (something) fully
felsöpör|v|to sweep up
kinő|v|to grow out of; to sprout
visszaköltözik|v|to move back
odaköltözik|v|to move there
kiutazik|v|to travel abroad
felfázik|v|to catch a chill (of the bladder)
elcsatol|v|to detach (territory from a country) {valamit, valamitől}
adóbevallás|n|tax return
advent|n|Advent
akác|n|black locust; acacia
akárhány|pron|however many
alapjog|n|fundamental right
alkotmánybíróság|n|constitutional court
államalapító|n|founder of the state
államforma|n|form of state
állampolgársági|adj|citizenship
alsónadrág|n|underpants
aluljáró|n|underpass
anyakönyvezés|n|registration of a birth, marriage or death
anyanyelvű|adj|with … as one's mother tongue
anyaország|n|mother country
átszállás|n|change (of train or bus)
autópálya-matrica|n|motorway vignette
bankautomata|n|cash machine; ATM
bazilika|n|basilica
bejgli|n|poppy-seed or walnut roll
beutaló|n|referral
bevásárlás|n|grocery shopping
billentyűzet|n|keyboard
bogrács|n|cauldron
borász|n|winemaker
borvidék|n|wine region
bölcsőde|n|crèche; daycare
buszvezető|n|bus driver
cékla|n|beetroot; beet
cipész|n|shoemaker
cukkini|n|courgette; zucchini
cukrászda|n|cake shop; pastry shop
családnév|n|family name
csapvíz|n|tap water
csárda|n|country inn
csárdás|n|csárdás (a Hungarian dance)
csatlakozás|n|connection (in travel); joining
csirkemell|n|chicken breast
deci|n|decilitre (short for deciliter)
dédmama|n|great-grandma
dédnagyanya|n|great-grandmother
dédnagyapa|n|great-grandfather
dédpapa|n|great-grandpa
dédunoka|n|great-grandchild
diaszpóra|n|diaspora
díjmentes|adj|free of charge
dombos|adj|hilly
dombság|n|hill country
dr.|n|Dr (short for doktor)
egészségbiztosítás|n|health insurance
egy-egy|num|one each; the odd
egy-két|num|one or two; a few
éjjel-nappal|adv|day and night
ékezet|n|accent (on a letter)
élelmiszerbolt|n|grocery shop; grocery store
előbb-utóbb|adv|sooner or later
elseje|num|the first (of the month)
emléknap|n|day of remembrance
esőkabát|n|raincoat
evangélikus|adj|Lutheran
evőeszköz|n|cutlery
evőkanál|n|tablespoon
évszám|n|year (as a number)
ezerkilencszáz|num|one thousand nine hundred
farsang|n|carnival season
fehérbor|n|white wine
fejedelem|n|ruling prince
fekete-fehér|adj|black-and-white
felhasználónév|n|username
felkiáltójel|n|exclamation mark
felvágott|n|cold cuts
fogfájás|n|toothache
fonal|n|yarn; thread
fordítóiroda|n|translation agency
főétel|n|main course
főkonzul|n|consul general
főkonzulátus|n|consulate general
főnév|n|noun
főzelék|n|thick vegetable stew
fröccs|n|wine with soda water
gluténmentes|adj|gluten-free
görögkatolikus|adj|Greek Catholic
gratuláció|n|congratulations
gulyásleves|n|goulash soup
gyógyfürdő|n|thermal spa
gyorsvonat|n|fast train
hajszárító|n|hairdryer
halászlé|n|fish soup with paprika
hangrend|n|vowel harmony class
hányadika|pron|which day of the month
harmincadik|num|thirtieth
határátkelő|n|border crossing
határozószó|n|adverb
házasságkötés|n|marriage (the act)
házasságlevél|n|marriage certificate (old term)
háztartásbeli|n|homemaker
helyesírás|n|spelling
helyjegy|n|seat reservation
hitelesítés|n|certification; authentication
hódoltság|n|the Ottoman occupation of Hungary
hóesés|n|snowfall
hontalan|adj|stateless
honvágy|n|homesickness
honvédség|n|Hungarian Defence Forces
horgászat|n|angling
horvátul|adv|in Croatian
húsleves|n|clear meat soup
huszár|n|hussar
huszonegyedik|num|twenty-first
huszonharmadik|num|twenty-third
huszonkettő|num|twenty-two
ide-oda|adv|to and fro
időpontfoglalás|n|booking an appointment
igeidő|n|tense
igekötő|n|verbal prefix
informatikus|n|IT specialist
itallap|n|drinks menu
jegypénztár|n|ticket office
jelzőlámpa|n|traffic light
jogállam|n|state under the rule of law
jogar|n|sceptre
kalács|n|sweet plaited loaf
kályha|n|stove (for heating)
kánikula|n|heatwave
kapor|n|dill
karfiol|n|cauliflower
kasza|n|scythe
kaució|n|deposit (for a rental)
kb.|adv|approx. (short for körülbelül)
keltezés|n|date and place (on a document)
kerékpárút|n|cycle path; bike path
keresztanya|n|godmother
keresztszülő|n|godparent
keresztyén|adj|Christian (in Protestant use)
kertészkedés|n|gardening
kézilabda|n|handball
kiegyezés|n|compromise (especially that of 1867 with Austria)
kilencszáz|num|nine hundred
kisbetű|n|small letter
kivándorlás|n|emigration
kivándorló|n|emigrant
konzuli|adj|consular
kormányhivatal|n|government office
koronázás|n|coronation
könyvespolc|n|bookshelf
köret|n|side dish
körforgalom|n|roundabout; traffic circle
kötőjel|n|hyphen
kötőszó|n|conjunction
közbiztonság|n|public safety
külképviselet|n|diplomatic mission
kürtőskalács|n|chimney cake
lábas|n|saucepan
lábfej|n|foot
lakhatás|n|housing
lakótelep|n|housing estate
laktózmentes|adj|lactose-free
lángos|n|lángos (deep-fried flatbread)
lázmérő|n|clinical thermometer
lecsó|n|lecsó (pepper and tomato stew)
légkondicionáló|n|air conditioner
legkorábban|adv|at the earliest
légyszi|part|[informal] please
letelepedés|n|settling; permanent residence
locsolkodás|n|Easter Monday sprinkling (a folk custom)
magánhangzó|n|vowel
mássalhangzó|n|consonant
megyeszékhely|n|county seat
melléknév|n|adjective
menetjegy|n|travel ticket
mentőautó|n|ambulance
mettől|adv|from when; from where
mikulás|n|Santa (a chocolate figure, or someone dressed up)
mindenszentek|n|All Saints' Day
mosogatógép|n|dishwasher
mosópor|n|washing powder; laundry detergent
mostohaanya|n|stepmother
munkáltató|n|employer
munkaszerződés|n|employment contract
munkavállaló|n|employee
munkaviszony|n|employment
nagybetű|n|capital letter
nagypéntek|n|Good Friday
negyedóra|n|a quarter of an hour
nemzetiségű|adj|of … ethnicity
népdal|n|folk song
népmese|n|folk tale
népművészet|n|folk art
népszokás|n|folk custom
néptánc|n|folk dance
népzene|n|folk music
névelő|n|article (in grammar)
névmás|n|pronoun
névutó|n|postposition
névváltoztatás|n|change of name
nokedli|n|small dumplings
nyelviskola|n|language school
nyelvóra|n|language lesson
nyelvtanár|n|language teacher
nyelvvizsga|n|language exam
nyír|n|birch
nyitvatartás|n|opening hours
oda-vissza|adv|there and back
okmányiroda|n|document office
okostelefon|n|smartphone
országalma|n|orb (of the Hungarian regalia)
országgyűlési|adj|parliamentary
óvónő|n|nursery school teacher (a woman)
padlizsán|n|aubergine; eggplant
paplan|n|duvet; comforter
paprikás|n|paprika stew with sour cream
patika|n|pharmacy
pénznem|n|currency
pénzváltó|n|bureau de change; currency exchange
petrezselyem|n|parsley
pirospaprika|n|paprika (the spice)
pl.|adv|e.g. (short for például)
pogácsa|n|savoury scone
poggyász|n|luggage
próbafülke|n|fitting room
rag|n|inflectional ending
ragozás|n|conjugation; declension
református|adj|Reformed; Calvinist
reformkor|n|the Reform Era (1825–48)
rendhagyó|adj|irregular (in grammar); unconventional
rétes|n|strudel
retúrjegy|n|return ticket; round-trip ticket
románul|adv|in Romanian
rövidnadrág|n|shorts
sárgadinnye|n|cantaloupe; honeydew melon
savanyúság|n|pickles
sebtapasz|n|sticking plaster; adhesive bandage
serpenyő|n|frying pan
sertéshús|n|pork
síelés|n|skiing
síkság|n|plain
spenót|n|spinach
stb.|adv|etc. (short for s a többi)
sün|n|hedgehog
szaft|n|gravy
szakközépiskola|n|vocational secondary school
szakmunkás|n|skilled worker
szaloncukor|n|wrapped Christmas sweet
számnév|n|numeral
szandál|n|sandals
századik|num|hundredth
székesegyház|n|cathedral
személyvonat|n|stopping train
szénsavmentes|adj|still (of water)
szerbül|adv|in Serbian
szlovákul|adv|in Slovak
szobrász|n|sculptor
szókincs|n|vocabulary
szórend|n|word order
szótag|n|syllable
szótő|n|stem (of a word)
szörp|n|fruit cordial
szülőfalu|n|native village
szülőföld|n|native land; homeland
szülőhely|n|birthplace
szünidő|n|school holidays
szüret|n|grape harvest
táncház|n|folk-dance evening
tanítónő|n|primary school teacher (a woman)
tankönyv|n|textbook
tantárgy|n|school subject
tanterem|n|classroom
tárgyeset|n|accusative case
társadalombiztosítás|n|social insurance
társasház|n|block of flats; apartment building
társasjáték|n|board game
tartózkodás|n|stay; residence
tatárjárás|n|the Mongol invasion of 1241–42
tavalyelőtt|adv|the year before last
tejszínhab|n|whipped cream
terítő|n|tablecloth
termálvíz|n|thermal water
tizenegyedik|num|eleventh
tizenharmadik|num|thirteenth
tizenhatodik|num|sixteenth
tizenhetedik|num|seventeenth
tizenkilencedik|num|nineteenth
tizennegyedik|num|fourteenth
tizenötödik|num|fifteenth
tizennyolcadik|num|eighteenth
toldalék|n|suffix
torokfájás|n|sore throat
többé-kevésbé|adv|more or less
töltő|n|charger
trolibusz|n|trolleybus
tulipán|n|tulip
tükörtojás|n|fried egg
ukránul|adv|in Ukrainian
útlevélszám|n|passport number
uzsonna|n|afternoon snack
ügyelet|n|out-of-hours service; duty
ügyfélfogadás|n|opening hours for the public
ügyintézés|n|handling of official business
ügyszám|n|case number
ükanya|n|great-great-grandmother
ükapa|n|great-great-grandfather
ünnepnap|n|holiday; feast day
választójog|n|right to vote
vallásszabadság|n|freedom of religion
vám|n|customs duty; customs
városnézés|n|sightseeing
váróterem|n|waiting room
varrónő|n|seamstress
vasaló|n|iron (for clothes)
vécépapír|n|toilet paper
végződés|n|ending
vendégszeretet|n|hospitality
vendégszerető|adj|hospitable
vértanú|n|martyr
vérvétel|n|blood test
világörökség|n|world heritage
viszonthallásra|interj|goodbye (on the phone)
vízilabda|n|water polo
vízvezeték-szerelő|n|plumber
vő|n|son-in-law
zivatar|n|thunderstorm
zsinagóga|n|synagogue
bolgár|adj|Bulgarian
erdélyi|adj|Transylvanian
felvidéki|adj|of former Upper Hungary
horvát|adj|Croatian
kárpátaljai|adj|Transcarpathian
székely|adj|Székely (of the Hungarians of eastern Transylvania)
vajdasági|adj|of Vojvodina
szlovák|n|Slovak (the language, or a person)
horvát|n|Croatian (the language, or a person)
másfelől|adv|on the other hand; from elsewhere
zöldfülű|n|[informal] greenhorn
szentlélek|n|Holy Spirit
szívtelen|adj|heartless
vesztés|n|losing; loss
elbír|v|to be able to carry; to cope {valakivel/valamivel}
alátámaszt|v|to support {valamit, valamivel}; to prop up
netes|adj|[informal] online
gyógyszeres|adj|with medication
puccs|n|coup
afgán|adj|Afghan
vitás|adj|disputed
üldözés|n|chase; persecution
páncél|n|armour; armor; shell
mostoha|adj|step-; harsh
előcsarnok|n|entrance hall; lobby
homokos|adj|sandy; [vulgar] gay (as a slur)
rajtaütés|n|raid; ambush
halálbüntetés|n|death penalty
külvilág|n|outside world
szteroid|n|steroid
unokatesó|n|[informal] cousin
fejvadász|n|headhunter; bounty hunter
pénzes|adj|[informal] moneyed
felkerül|v|to get onto {valamire}
faszkalap|n|[vulgar] dickhead
rum|n|rum
harapás|n|bite
hüllő|n|reptile
hátrafelé|adv|backwards
telep|n|site; settlement; battery
szike|n|scalpel
filozófus|n|philosopher
csöpp|adj|tiny
öltönyös|adj|in a suit
romantika|n|romance; Romanticism
felmutat|v|to show (a document); to point up
bántódás|n|harm
szárnyal|v|to soar
tüdőgyulladás|n|pneumonia
azonosítás|n|identification
részeges|adj|given to drink
terhelő|adj|incriminating; burdening
kifizetődő|adj|profitable; worthwhile
előkészítő|adj|preparatory
görbület|n|curve
mozgalmas|adj|eventful
készülődik|v|to get ready {valamire/valahova}
szentséges|adj|holy
rakomány|n|cargo; load
beismerő|adj|admitting (of a confession)
többféle|adj|of several kinds
elmegyógyintézet|n|psychiatric hospital
klón|n|clone
díszes|adj|ornate
médium|n|medium
alkotó|n|creator; artist
sötétedés|n|nightfall
kín|n|agony; torment
kiterjesztés|n|extension
távlat|n|perspective; prospect
hosszúság|n|length; longitude
lélektan|n|psychology
árfekvés|n|price range
bombázó|n|bomber; [informal] bombshell
elnyel|v|to swallow up; to absorb
kapcsolódó|adj|related {valamihez}
önkényes|adj|arbitrary
zárás|n|closing
kartell|n|cartel
jó barát|nphr|good friend
öszvér|n|mule
felzaklat|v|to upset
bánásmód|n|treatment (of someone)
oldalsó|adj|side; lateral
méltányos|adj|fair; reasonable
megkínoz|v|to torture
partizán|n|partisan
átváltozik|v|to turn into {valamivé}
lufi|n|[informal] balloon
mentor|n|mentor
elérés|n|reaching; access
reaktor|n|reactor
instabil|adj|unstable
főhadiszállás|n|headquarters
domináns|adj|dominant
ceremónia|n|ceremony
fáradság|n|trouble; effort
osztogat|v|to hand out
eszme|n|idea; ideal
megközelítés|n|approach
képzelődik|v|to imagine things
kerékvágás|n|rut; routine
mártír|n|martyr
eredményes|adj|successful; effective
felkap|v|to snatch up; to make popular
behatoló|n|intruder
expedíció|n|expedition
mérföldes|adj|of … miles
plasztikai|adj|plastic (of surgery)
kiképez|v|to train {valakit, valamire}
nyirkos|adj|damp; clammy
leüt|v|to knock down; to strike (a key)
magnó|n|tape recorder
csirkefogó|n|[informal] rascal
kisember|n|ordinary person
hej|interj|hey; oh
faszszopó|n|[vulgar] cocksucker
öltözködik|v|to dress
szevasztok|interj|[informal] hi (to several people); [informal] bye (to several people)
túlreagál|v|to overreact to
sodródik|v|to drift
pop|n|pop (music)
fiatalúr|n|[dated] young gentleman
házkutatási|adj|search (of a warrant)
pacsi|n|[informal] paw; [informal] high five
parazita|n|parasite
lélegzetelállító|adj|breathtaking
kozmikus|adj|cosmic
kiegyensúlyoz|v|to balance
általánosság|n|generality
feljelentés|n|report (to the police); denunciation
pazar|adj|lavish; splendid
figyelő|n|observer; lookout
sípszó|n|whistle (the sound)
felér|v|to reach the top {valahova}; to be worth as much {valamivel}
együttműködő|adj|cooperative
főképpen|adv|mainly
felszívódik|v|to be absorbed; [informal] to vanish
túlértékel|v|to overrate
alázatos|adj|humble
cicus|n|[informal] kitty
ügyeletes|adj|on duty
szóda|n|soda water; soda
gépház|n|engine room
beletelik|v|to take (time) {valamibe}
filmes|n|film-maker
nemsoká|adv|[informal] soon
hallgatóság|n|audience (of listeners)
ultrahang|n|ultrasound
megoldatlan|adj|unsolved
kisöreg|n|[informal] little old man
előrehalad|v|to progress
fenevad|n|wild beast
jövet|adv|on the way here
aktivista|n|activist
közömbös|adj|indifferent {valaki iránt/valami iránt}
karó|n|stake; [informal] fail mark
felséges|adj|majestic; superb
autogram|n|autograph
lenyom|v|to press down
bizonyosság|n|certainty
futam|n|race; heat; run (of notes)
anno|adv|[informal] back in the day
rabszolgaság|n|slavery
feltörekvő|adj|emerging; up-and-coming
`;
