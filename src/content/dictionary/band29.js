export default `
bizonyíthatatlan|adj|unprovable
rávilágít|v|to shed light {valamire}
hermelin|n|ermine
áfamentes|adj|free of VAT
falevél|n|leaf
családregény|n|family saga
webcím|n|web address
disszertáció|n|dissertation
negyeddöntő|n|quarter-final
pontrendszer|n|points system
hivatkozás|n|reference; link
fiaskó|n|fiasco
megszűnés|n|cessation; closure
navigál|v|to navigate
nyitóünnepség|n|opening ceremony
tagolódik|v|to be divided {valamire}
beilleszkedés|n|fitting in; integration
árucsere|n|exchange of goods; barter
súlyosbít|v|to aggravate
önbecsülés|n|self-esteem
spekulatív|adj|speculative
furcsáll|v|to find odd
bevallás|n|tax return; admission
párttárs|n|fellow party member
orvosol|v|to remedy
hazaszállítás|n|home delivery; repatriation
összpontosítás|n|concentration
fokozódó|adj|increasing
üzemelés|n|operation
kávéház|n|coffee house
elcsendesedik|v|to fall silent
tátong|v|to gape
árcsökkentés|n|price cut
kompatibilitás|n|compatibility
segédeszköz|n|aid (a device)
ékesség|n|ornament
selejtező|n|qualifying round
üzemmód|n|mode (of operation)
elriaszt|v|to deter {valakit, valamitől}
hosszúnadrág|n|long trousers
reményteljes|adj|hopeful; promising
vétójog|n|right of veto
idegrendszeri|adj|of the nervous system
elszállít|v|to take away; to remove
városrész|n|part of town; district
gramofon|n|gramophone
színpadias|adj|theatrical
rovat|n|column (in a paper); box (on a form)
gumiabroncs|n|tyre; tire
körülölel|v|to surround; to embrace
heterogén|adj|heterogeneous
pótlás|n|replacement; supplement
elterjesztés|n|spreading
leleplezés|n|exposure; unveiling
adatszolgáltatás|n|supplying of data
önzés|n|selfishness
repked|v|to flutter
úttorlasz|n|roadblock
ismételget|v|to keep repeating
megterhelés|n|strain; burden
összeférhetetlenség|n|conflict of interest; incompatibility
kényszerítő|adj|compelling
súlyemelő|n|weightlifter
menetrendszerű|adj|scheduled
cselekvőképesség|n|legal capacity
követelmény|n|requirement
preferencia|n|preference
rovarcsípés|n|insect bite
visszafogottság|n|restraint
eljáró|adj|[formal] acting; [formal] in charge of the case
dominancia|n|dominance
szégyenlősség|n|shyness
felerészben|adv|half; in half measure
fakultás|n|faculty
felerősít|v|to amplify; to fasten on {valamit, valamire}
kerozin|n|kerosene; jet fuel
lendül|v|to swing
sóvárgás|n|yearning
korrigál|v|to correct
erdőgazdaság|n|forestry
közhangulat|n|public mood
fúrás|n|drilling
főigazgatóság|n|directorate-general
nyereségvágy|n|greed for gain
szomjoltó|adj|thirst-quenching
sztereotip|adj|stereotypical
gazdaságpolitika|n|economic policy
barométer|n|barometer
briós|n|brioche
útjelző|n|signpost
sebtében|adv|hastily
büdzsé|n|budget
összköltség|n|total cost
versenyszellem|n|competitive spirit
szónoklat|n|oration
államkötvény|n|government bond
tiltakozó|n|protester
széklet|n|stool (medical)
hátfájás|n|backache
forráskód|n|source code
kihirdetés|n|proclamation; announcement
köszönetnyilvánítás|n|acknowledgements; expression of thanks
kommentár|n|commentary; comment
felró|v|to hold against {valamit, valakinek}
megillet|v|to be due to {valakit}
félelemkeltő|adj|frightening
szabálysértő|n|offender (minor)
kispénzű|adj|of modest means
markáns|adj|marked; pronounced
kilépés|n|exit; withdrawal
bélyegez|v|to stamp; to brand {valakit, valaminek}
tengeráramlat|n|ocean current
elkápráztat|v|to dazzle
tehetetlenség|n|helplessness; inertia
megújulás|n|renewal
istentisztelet|n|church service (Protestant)
megtépáz|v|to batter
egészségbiztosító|n|health insurer
szervátültetés|n|organ transplant
helyütt|adv|in (a given) place
kiküldetés|n|business trip; posting
informális|adj|informal
előterjesztés|n|proposal; submission
kitermel|v|to extract; to produce
visszaállítás|n|restoration
fintor|n|grimace
felolvasás|n|reading aloud
novella|n|short story
meghatottság|n|emotion (being moved)
vétó|n|veto
kitettség|n|exposure
elsőrendű|adj|first-rate; primary
nézetkülönbség|n|difference of opinion
közreműködő|n|contributor
lételem|n|lifeblood
csapattárs|n|teammate
irányjelző|n|indicator; turn signal
informatív|adj|informative
kincsesbánya|n|gold mine; treasure trove
megjelenítés|n|display; depiction
adaptáció|n|adaptation
boncolgat|v|to dissect (a question)
kontrollcsoport|n|control group
lagymatag|adj|half-hearted
vetés|n|sowing; crop
rögzítés|n|fixing; recording
gördít|v|to roll (something)
félmilliárd|num|half a billion
felháborodás|n|outrage; indignation
bankválság|n|banking crisis
elnökhelyettes|n|deputy president
továbbítás|n|forwarding
köldökzsinór|n|umbilical cord
államkassza|n|treasury
mediterrán|adj|Mediterranean
utcácska|n|little street
nyugtalankodik|v|to worry {valami miatt}
fejlesztő|n|developer
betegszabadság|n|sick leave
felgyorsítás|n|speeding up
lefarag|v|to pare down {valamiből}
szélsőség|n|extreme
hetilap|n|weekly paper
referendum|n|referendum
takarékbank|n|savings bank
érzet|n|sensation; feeling
derűlátó|adj|optimistic
lelőhely|n|site (of a find); deposit
munkafeltétel|n|working condition
felfutás|n|upswing
elhomályosul|v|to grow dim
vállalás|n|undertaking; commitment
buldózer|n|bulldozer
alkalmasság|n|suitability; fitness
állomány|n|stock; staff; file (on a computer)
ováció|n|ovation
kiinduló|adj|starting
felmerülő|adj|arising
bebörtönöz|v|to imprison
transzatlanti|adj|transatlantic
turkál|v|to rummage {valamiben}
alpolgármester|n|deputy mayor
hírolvasó|n|newsreader
szemlél|v|to view; to contemplate
átgondolatlan|adj|ill-considered
alkoholfogyasztás|n|drinking of alcohol
euróövezet|n|eurozone
felsóhajt|v|to heave a sigh
elváltozás|n|lesion; change (medical)
számadat|n|figure (a number)
méregdrága|adj|outrageously expensive
méltat|v|to praise; to deem worthy {valakit, valamire}
foglalkoztatott|n|person in employment
idegengyűlölő|adj|xenophobic
túlnyúlik|v|to extend beyond {valamin}
összefüggéstelen|adj|incoherent
plénum|n|plenary meeting
gólpassz|n|assist (in sport)
meder|n|bed (of a river)
konglomerátum|n|conglomerate
relikvia|n|relic
elővétel|n|advance booking
megvétóz|v|to veto
monumentális|adj|monumental
tömegvonzás|n|gravitation
monstrum|n|monster
éhhalál|n|death by starvation
emberbarát|n|philanthropist
örökmozgó|n|perpetual motion machine; fidget
kitelepítés|n|forced resettlement; evacuation
építőkő|n|building block
csoportosulás|n|grouping; gathering
megmozdulás|n|demonstration; stirring
pontosítás|n|clarification
megnevezés|n|name; designation
lejtmenet|n|downhill run; decline
dzsihád|n|jihad
turkáló|n|second-hand clothes shop; thrift store
minimalizál|v|to minimise; to minimize
választópolgár|n|voter
zöm|n|bulk; majority
főmérnök|n|chief engineer
érvényesülés|n|getting ahead
óváros|n|old town
károsít|v|to damage
zarándokhely|n|place of pilgrimage
összehasonlítható|adj|comparable {valamivel}
esztétikus|adj|aesthetic; tasteful
benzinár|n|petrol price
korszakváltás|n|change of era
járadék|n|annuity; allowance
kiszámíthatatlanság|n|unpredictability
hasznosítás|n|utilisation
egyszerűség|n|simplicity
kultuszfilm|n|cult film
kivezet|v|to lead out {valahonnan}; to phase out
sikamlós|adj|slippery; risqué
semmint|conj|[formal] rather than
búskomor|adj|melancholy
megdöbbenés|n|shock; dismay
cserélhető|adj|replaceable
mellékutca|n|side street
tüdőrák|n|lung cancer
célkitűzés|n|objective
ramadán|n|Ramadan
politológus|n|political scientist
kapkodás|n|haste; flurry
bebörtönzés|n|imprisonment
mégoly|adv|however (much)
párharc|n|duel; tie (in sport)
bonyolultság|n|complexity
rapszodikus|adj|erratic
megtekinthető|adj|on view
visszaél|v|to abuse {valamivel}
fényűzés|n|luxury
szerzemény|n|acquisition; composition (of music)
alighogy|conj|no sooner than; hardly
szerénység|n|modesty
nyomaték|n|emphasis; torque
rokkantság|n|disability
mulasztás|n|omission; negligence; absence
tapsvihar|n|storm of applause
álomkép|n|dream image
kiegészül|v|to be supplemented {valamivel}
megszilárdul|v|to solidify; to become established
utazásszervező|n|tour operator
hátramenet|n|reverse gear
lelkület|n|mentality
előrehaladás|n|progress
korhű|adj|true to the period
tömkeleg|n|mass; host (of things)
katakomba|n|catacomb
butik|n|boutique
üdvösség|n|salvation
előkészül|v|to prepare {valamire}
lábikra|n|calf (of the leg)
közszféra|n|public sector
végkövetkeztetés|n|final conclusion
nyárfa|n|poplar
tisztelő|n|admirer
viadal|n|contest; combat
tömbház|n|block of flats; apartment building
rászorul|v|to be in need {valamire}
közönségsiker|n|popular success
pesszimizmus|n|pessimism
érettség|n|maturity; ripeness
alkalmazható|adj|applicable
teológus|n|theologian
közreműködés|n|cooperation; participation
csúfos|adj|ignominious
szerencsecsillag|n|lucky star
visszadob|v|to throw back; to reject
magánszféra|n|privacy; private sector
intő|n|written warning (at school)
elrendezés|n|arrangement; layout
eltörlés|n|abolition
szemlélet|n|outlook; approach
kereszténydemokrata|adj|Christian democrat
decibel|n|decibel
utánzás|n|imitation
börze|n|exchange; fair
alárendel|v|to subordinate {valamit, valaminek}
raklap|n|pallet
kalkulál|v|to calculate; to reckon {valamivel}
ekkorra|adv|by this time
konzekvencia|n|consequence
azúrkék|adj|azure
felborít|v|to knock over; to upset
tudatosít|v|to make aware of {valamit, valakiben}
viszonteladó|n|reseller
agrárminiszter|n|minister of agriculture
reflektorfény|n|spotlight
élénkít|v|to stimulate
kommentál|v|to comment on
fitymál|v|to belittle
dinamika|n|dynamics
szószátyár|adj|garrulous
eszmecsere|n|exchange of ideas
kiemelkedik|v|to stand out {valamiből}; to rise
tarifa|n|tariff; rate
reprezentatív|adj|representative
összetartás|n|solidarity
szelídség|n|gentleness
anglikán|adj|Anglican
ingatlanfejlesztő|n|property developer
fantáziadús|adj|imaginative
elkülönítés|n|separation; isolation
naplopó|n|idler
feloszlik|v|to break up; to be dissolved
törvénytelenség|n|illegality
funkcionális|adj|functional
alapszókincs|n|basic vocabulary
megbízatás|n|assignment; mandate
gondolkodásmód|n|way of thinking
elmozdulás|n|shift
diktatórikus|adj|dictatorial
lefagyaszt|v|to freeze (food)
közlöny|n|official gazette
struktúra|n|structure
élettörténet|n|life story
sajtóiroda|n|press office
komplexum|n|complex (of buildings)
jóvátétel|n|reparation; amends
beszerzés|n|procurement
hozzásegít|v|to help to get {valakit, valamihez}
megérkezés|n|arrival
emlékkép|n|memory (an image)
rokonszenvez|v|to sympathise {valakivel/valamivel}
kéretlen|adj|unsolicited
odalép|v|to step up {valakihez/valamihez}
szívritmuszavar|n|irregular heartbeat
szóródik|v|to be scattered
melankolikus|adj|melancholic
csalódottság|n|disappointment
aggály|n|concern; scruple
írónő|n|writer (a woman)
bódé|n|booth; stall
összefogás|n|joining of forces
pénzalap|n|fund
végszó|n|cue; last word
klímaváltozás|n|climate change
kiállás|n|taking a stand; bearing
világválság|n|world crisis
freskó|n|fresco
virradat|n|daybreak
masni|n|bow (of ribbon)
harcostárs|n|comrade-in-arms
szabadesés|n|free fall
megszemlél|v|to inspect
világvége|n|end of the world
multi|n|[informal] multinational
iszony|n|horror
tized|n|tenth
szomj|n|thirst
alom|n|litter
gyógyászat|n|medicine (the science)
szár|n|stalk; leg (of trousers or a boot)
szőrme|n|fur
tócsa|n|puddle
nász|n|[formal] nuptials; father of one's child's spouse
licenc|n|licence; license
tengely|n|axle; axis
hártya|n|membrane
ernyő|n|umbrella; shade; screen
archívum|n|archive
csőr|n|beak
gyanta|n|resin; wax (for hair removal)
üvegház|n|greenhouse
zamat|n|flavour; aroma
verem|n|pit
töri|n|[informal] history (at school)
termet|n|stature
sértett|n|injured party
nárcisz|n|daffodil
motívum|n|motif; motive
kapucni|n|hood
juss|n|rightful share; inheritance
csuklya|n|hood; cowl
brácsa|n|viola
árbóc|n|mast
szegfű|n|carnation
munkakör|n|job; sphere of work
geológia|n|geology
biokémia|n|biochemistry
gallér|n|collar
navigáció|n|navigation
jégkorong|n|ice hockey
párkány|n|ledge; sill
harmat|n|dew
logisztika|n|logistics
ellenszenv|n|dislike
zsindely|n|shingle (of a roof)
ibolya|n|violet
bimbó|n|bud
csillagászat|n|astronomy
szirom|n|petal
pikkely|n|scale (of a fish)
kender|n|hemp
pedagógus|n|teacher; educator
tőzeg|n|peat
konty|n|bun (of hair)
fólia|n|foil; plastic film
négyszög|n|quadrangle; square
realizmus|n|realism
sorompó|n|barrier; level-crossing gate
nyárs|n|spit; skewer
garas|n|penny; groat
felvonó|n|lift; elevator
betyár|n|outlaw; highwayman
pala|n|slate
szíj|n|strap; belt
növendék|n|pupil; student
lakk|n|varnish
orom|n|summit; gable
vakság|n|blindness
tokány|n|meat stew (in strips)
köles|n|millet
karaván|n|caravan
halmaz|n|set (in maths); heap
frázis|n|empty phrase
cinege|n|tit (the bird)
bili|n|potty
vívó|n|fencer
birs|n|quince
emelő|n|lever; jack
ökológus|n|ecologist
gépkocsi|n|[formal] motor car
csapadék|n|precipitation
centenárium|n|centenary
zsúr|n|children's party
fűtő|n|stoker
játékfilm|n|feature film
parasztság|n|peasantry
súgó|n|prompter; help (in software)
klip|n|music video
kompenzáció|n|compensation
szemle|n|inspection; review
bélés|n|lining
űrsikló|n|space shuttle
öleb|n|lapdog
őserdő|n|jungle; primeval forest
ínség|n|want; famine
étolaj|n|cooking oil
égöv|n|climate zone
záradék|n|clause; endorsement (on a document)
zsinat|n|synod
zsargon|n|jargon
vízóra|n|water meter
víkend|n|[informal] weekend
vélelem|n|presumption
vidra|n|otter
vetület|n|projection; aspect
vermut|n|vermouth
varkocs|n|pigtail
urán|n|uranium
tüzér|n|gunner
túzok|n|great bustard
tőgy|n|udder
tárlat|n|exhibition
tréner|n|trainer
toboz|n|pine cone
tacskó|n|dachshund
sörhas|n|beer belly
sílift|n|ski lift
sérelem|n|grievance; injury
szülész|n|obstetrician
szózat|n|appeal (a solemn call)
szurony|n|bayonet
szonett|n|sonnet
szegecs|n|rivet
szamóca|n|wild strawberry
spájz|n|[informal] pantry
skarlát|n|scarlet fever; scarlet
savó|n|whey
repeta|n|[informal] second helping
pókháló|n|cobweb
pályázó|n|applicant
poéta|n|poet
petárda|n|firecracker
pedál|n|pedal
paripa|n|steed
palánta|n|seedling
paktum|n|pact
orca|n|[dated] cheek
nádor|n|palatine (the king's deputy)
nyitány|n|overture
műút|n|paved road
ménes|n|stud (of horses)
mozaik|n|mosaic
maláta|n|malt
lárva|n|larva
lucerna|n|alfalfa
laszti|n|[informal] ball
lampion|n|paper lantern
kömény|n|caraway
kérdőív|n|questionnaire
kámfor|n|camphor
kuvasz|n|kuvasz (a Hungarian guard dog)
korpa|n|bran; dandruff
konzol|n|console; bracket
kombájn|n|combine harvester
koca|n|sow
klumpa|n|clog
kisded|n|[dated] infant
kenu|n|canoe
karnis|n|curtain rail
kantin|n|canteen
kalász|n|ear (of grain)
kabóca|n|cicada
jósnő|n|fortune teller
juhar|n|maple
intrika|n|intrigue
hírlap|n|newspaper
hárfa|n|harp
hasáb|n|column (of print); log; prism
harsona|n|trombone
hajcsat|n|hair clip
gálya|n|galley
glükóz|n|glucose
gerlice|n|turtle dove
gardrób|n|wardrobe; walk-in closet
füge|n|fig
fuvallat|n|breeze
fohász|n|prayer
faág|n|branch
família|n|family
ezrelék|n|per mille
etnikum|n|ethnic group
erőnlét|n|fitness; stamina
elégia|n|elegy
dömping|n|dumping; glut
dézsma|n|tithe
dzsámi|n|mosque (Ottoman)
dunyha|n|eiderdown
dolmány|n|dolman (a hussar's jacket)
diótörő|n|nutcracker
cumi|n|dummy; pacifier
csúzli|n|catapult; slingshot
csemete|n|sapling; offspring
cickány|n|shrew
bíbic|n|lapwing
bungaló|n|bungalow
bross|n|brooch
bogáncs|n|thistle
bicepsz|n|biceps
bauxit|n|bauxite
atommag|n|atomic nucleus
artista|n|circus performer
arculat|n|image; look
almafa|n|apple tree
koszt|n|food; board
úthenger|n|steamroller
égzengés|n|thunder
állcsont|n|jawbone
zselatin|n|gelatine
vigasság|n|revelry
vadrózsa|n|wild rose
síremlék|n|tomb; grave monument
szavanna|n|savannah
segédige|n|auxiliary verb
recenzió|n|book review
pótkerék|n|spare wheel
pocsolya|n|puddle
parmezán|n|Parmesan
pandémia|n|pandemic
nyílhegy|n|arrowhead
méhészet|n|beekeeping
markolat|n|hilt; grip
mahagóni|n|mahogany
liturgia|n|liturgy
libikóka|n|seesaw
kőszikla|n|rock; cliff
karambol|n|crash; collision
ingovány|n|bog
illóolaj|n|essential oil
hátúszás|n|backstroke
hordalék|n|silt; debris
gólyahír|n|marsh marigold
gordonka|n|cello
geológus|n|geologist
fülcimpa|n|earlobe
főherceg|n|archduke
fogócska|n|tag (the game)
felbujtó|n|instigator
ellenérv|n|counterargument
csattanó|n|punchline
borjúhús|n|veal
belorusz|adj|Belarusian
aperitif|n|aperitif
alkirály|n|viceroy
export|n|export
útikalauz|n|guidebook
ócskapiac|n|flea market
ámokfutás|n|rampage
vegyészet|n|chemistry
vasmacska|n|anchor
teáskanna|n|teapot
szövőszék|n|loom
szélmalom|n|windmill
szennyvíz|n|sewage
sokadalom|n|crowd
rongybaba|n|rag doll
reflektor|n|floodlight; main beam
radírgumi|n|rubber; eraser
pereputty|n|[informal] kith and kin
partitúra|n|score (of music)
orrvérzés|n|nosebleed
offenzíva|n|offensive
nefelejcs|n|forget-me-not
lépcsősor|n|flight of steps
kókuszdió|n|coconut
kritérium|n|criterion
koriander|n|coriander
konkrétum|n|concrete fact
kisbolygó|n|asteroid
kamaszkor|n|adolescence
jellemzés|n|description; character reference
igyekezet|n|effort
holdvilág|n|moonlight
gördeszka|n|skateboard
fényszóró|n|headlight; searchlight
felosztás|n|division
fekvőhely|n|place to sleep; berth
epehólyag|n|gall bladder
dualizmus|n|dualism; the era of Austria-Hungary
diszlexia|n|dyslexia
cukorrépa|n|sugar beet
csatahajó|n|battleship
bővítmény|n|add-on; complement (in grammar)
bukósisak|n|crash helmet
articsóka|n|artichoke
apparátus|n|apparatus; staff
éra|n|era
záróvizsga|n|final exam
ventilátor|n|fan (for air)
súlyemelés|n|weightlifting
szövődmény|n|complication (medical)
szegfűszeg|n|clove
referencia|n|reference
pénztárgép|n|cash register
nyersanyag|n|raw material
napellenző|n|sunshade; awning
megismerés|n|getting to know; cognition
lámpaernyő|n|lampshade
kuratórium|n|board of trustees
kozmetikum|n|cosmetic
karikatúra|n|caricature; cartoon
instrukció|n|instruction
húgyhólyag|n|bladder
horgászbot|n|fishing rod
gyomorégés|n|heartburn
golyóstoll|n|ballpoint pen
fényforrás|n|light source
franciaágy|n|double bed
feminizmus|n|feminism
emléktárgy|n|souvenir; keepsake
ellenméreg|n|antidote
csővezeték|n|pipeline
csillagász|n|astronomer
cserebogár|n|cockchafer
bútordarab|n|piece of furniture
biciklista|n|cyclist
barnamedve|n|brown bear
anyagcsere|n|metabolism
teknő|n|trough; shell (of a tortoise)
alkony|n|dusk
ébresztőóra|n|alarm clock
ábécéskönyv|n|primer
városnegyed|n|quarter (of a city)
vigasztalás|n|consolation
szabadrúgás|n|free kick
parancsolat|n|commandment
láncreakció|n|chain reaction
krematórium|n|crematorium
helyhatóság|n|local authority
harangvirág|n|bellflower
előfordulás|n|occurrence
elválasztás|n|separation; hyphenation; weaning
doppingszer|n|doping agent
cigánykerék|n|cartwheel
bárányfelhő|n|fleecy cloud
antikvárium|n|second-hand bookshop
agg|adj|aged
üst|n|cauldron
tuberkulózis|n|tuberculosis
tiszteletdíj|n|fee; honorarium
színárnyalat|n|shade (of colour)
szavazófülke|n|polling booth
lelkipásztor|n|pastor
felsőoktatás|n|higher education
elhanyagolás|n|neglect
bibliográfia|n|bibliography
aprósütemény|n|small biscuits; cookies
államkincstár|n|state treasury
temperamentum|n|temperament
szuperhatalom|n|superpower
szerzetesrend|n|monastic order
nagycsütörtök|n|Maundy Thursday
megfélemlítés|n|intimidation
hamvazószerda|n|Ash Wednesday
franciasaláta|n|Russian salad
fiatalasszony|n|young married woman
elvámolnivaló|n|goods to declare
bélyeggyűjtés|n|stamp collecting
asztalitenisz|n|table tennis
torlasz|n|barricade
összevisszaság|n|jumble
pszichoterápia|n|psychotherapy
nemzetközösség|n|commonwealth
közgazdaságtan|n|economics
adminisztrátor|n|administrator; clerk
választókerület|n|constituency
ellenforradalom|n|counter-revolution
ruházat|n|clothing
perem|n|rim; edge
komfort|n|comfort; amenities
légkondicionálás|n|air conditioning
vízszint|n|water level
meteorológia|n|meteorology
üreg|n|cavity; hollow
nesz|n|faint noise
pirító|n|toaster
menyét|n|weasel
dopping|n|doping
bemenet|n|input; entrance
ránc|n|wrinkle; fold
ovi|n|[informal] kindergarten
mirigy|n|gland
finomító|n|refinery
nyáj|n|flock
páfrány|n|fern
szorgalom|n|diligence
kimutatás|n|statement; report (of figures)
óhaj|n|[formal] wish
készítmény|n|preparation; product
formáció|n|formation
rokka|n|spinning wheel
öntudat|n|consciousness; self-awareness
valuta|n|foreign currency
szöglet|n|corner; corner kick
muskéta|n|musket
lepra|n|leprosy
jókedv|n|good mood
illem|n|good manners
hiszti|n|[informal] tantrum
gusztus|n|taste; liking
derű|n|cheerfulness; fine weather
akkord|n|chord
tározó|n|reservoir
gondola|n|gondola
szivattyú|n|pump
kiadatás|n|extradition
veder|n|pail
pálma|n|palm tree
ellensúly|n|counterweight
szaru|n|horn (the material)
árváltozás|n|price change
nyomorúság|n|misery
elszámolás|n|accounts; settlement
rendészet|n|policing
cserép|n|flowerpot; roof tile; shard
balzsam|n|balm; conditioner
belpolitika|n|domestic politics
társulás|n|association; partnership
regisztráció|n|registration
vizit|n|ward round; visit
téboly|n|madness
gyapot|n|cotton (the plant)
cölöp|n|pile; stake
motorkerékpár|n|motorcycle
retesz|n|bolt; latch
púder|n|face powder
permet|n|spray
ispán|n|county governor; farm bailiff
heveder|n|strap
dajka|n|nurse (for children); kindergarten assistant
csíra|n|sprout; germ
szelence|n|small box
fasizmus|n|fascism
tenyészet|n|breeding stock; culture (of cells)
zománc|n|enamel
szifon|n|siphon
szarka|n|magpie
rejtjel|n|cipher
legelő|n|pasture
kupec|n|dealer (in livestock)
kalcium|n|calcium
füzér|n|garland; string
számítástechnika|n|computing
gyes|n|childcare allowance
rost|n|fibre; fiber
dara|n|semolina; grits; sleet
gyep|n|lawn; turf
akusztika|n|acoustics
pánt|n|strap; hinge
áttét|n|metastasis
sürgöny|n|[dated] telegram
sztráda|n|[informal] motorway; [informal] highway
párlat|n|spirit; distillate
presszó|n|coffee bar
paszta|n|paste; polish
optikus|n|optician
mágnás|n|magnate
metélt|n|noodles
legyező|n|fan (held in the hand)
kőszén|n|coal
rangú|adj|of … rank
tevékeny|adj|active
szokott|adj|usual
szélső|adj|outermost
seprő|n|broom; dregs
ördögi|adj|devilish; vicious (of a circle)
tárt|adj|wide open
mennyei|adj|heavenly
halotti|adj|death; funeral
bibliai|adj|biblical
olvasott|adj|well-read
császári|adj|imperial
kísérleti|adj|experimental
egyszarvú|n|unicorn
emelkedett|adj|elevated; lofty
bizonyított|adj|proven
írástudatlan|adj|illiterate
úti|adj|travel; road
pszichológiai|adj|psychological
fösvény|adj|miserly
világi|adj|secular; lay
eszperantó|n|Esperanto
arányos|adj|proportional {valamivel}
antialkoholista|n|teetotaller
fali|adj|wall
avatott|adj|expert
romos|adj|ruined; dilapidated
barnás|adj|brownish
köves|adj|stony
felüli|adj|over {valamin}
örökölt|adj|inherited
értelmi|adj|intellectual; mental
ájult|adj|unconscious
törzsi|adj|tribal
tábori|adj|camp; field (military)
szexi|adj|[informal] sexy
repedt|adj|cracked
postai|adj|postal
növényi|adj|plant; vegetable
mesteri|adj|masterly
lényegi|adj|essential
lopott|adj|stolen
döglött|adj|dead (of animals)
bizalmi|adj|of trust; of confidence
asztali|adj|table; desktop
deres|adj|frosty; greying
vitatott|adj|disputed
testvéri|adj|brotherly; sisterly
színpadi|adj|stage
megadott|adj|given; specified
kétszínű|adj|two-faced
indokolt|adj|justified
gyermeki|adj|childlike; filial
eldugott|adj|hidden away; remote
dörzsölt|adj|crafty
tar|adj|bald
vonalas|adj|lined; landline
bordó|adj|burgundy
lélektani|adj|psychological
fogászati|adj|dental
egyenjogú|adj|having equal rights
szende|adj|demure
szerkezeti|adj|structural
parlamenti|adj|parliamentary
megbecsült|adj|respected
háztartási|adj|household
gimnáziumi|adj|grammar school
fiatalkori|adj|of youth
elmaradott|adj|backward; underdeveloped
délnyugati|adj|south-western
bejegyzett|adj|registered
szárazföldi|adj|land; continental
egybehangzó|adj|concordant; unanimous
északnyugati|adj|north-western
szabályszerű|adj|regular; by the rules
önkormányzati|adj|local government
állott|adj|stale
húros|adj|stringed
germán|adj|Germanic
átellenes|adj|opposite
produktív|adj|productive
porosz|adj|Prussian
lenge|adj|flimsy
avas|adj|rancid
takarékos|adj|thrifty; economical
gyér|adj|sparse
szop|v|to suck; [vulgar] to give a blow job
márt|v|to dip {valamit, valamibe}
csillapít|v|to soothe; to quench
toboroz|v|to recruit
ingat|v|to shake (one's head)
gázol|v|to wade; to run over
dühöng|v|to rage
lapít|v|to flatten; to lie low
lelkesít|v|to inspire
ingadozik|v|to fluctuate; to waver
jövedelmez|v|to be profitable
egyszerűsít|v|to simplify
korog|v|to rumble (of the stomach)
zárol|v|to freeze (an account); to lock
hint|v|to sprinkle
övez|v|to surround
reng|v|to quake
szépít|v|to beautify; to gloss over
illeszt|v|to fit {valamit, valamibe/valamihez}
zümmög|v|to buzz
vázol|v|to outline
vezekel|v|to atone {valamiért}
vedel|v|to swill
tárul|v|to open up {valaki elé}
tágít|v|to widen; to give way (with a negative)
tolong|v|to throng
redukál|v|to reduce
pácol|v|to marinate; to stain (wood)
masíroz|v|to march
hápog|v|to quack
hegeszt|v|to weld
gyomlál|v|to weed
falaz|v|to build a wall; [informal] to cover {valakinek}
dorgál|v|to scold
cukroz|v|to sugar
csapol|v|to tap (a barrel)
cincog|v|to squeak
ballag|v|to amble; to leave school (in a procession)
tántorog|v|to stagger
szürcsöl|v|to slurp
szimatol|v|to sniff
stimulál|v|to stimulate
mozgósít|v|to mobilise; to mobilize
harácsol|v|to grab greedily
fújdogál|v|to blow gently
csiripel|v|to chirp
bonyolít|v|to complicate; to conduct (business)
annektál|v|to annex
vetekedik|v|to rival {valakivel/valamivel}
trombitál|v|to trumpet
szendereg|v|to slumber
ábrándozik|v|to daydream {valamiről}
véglegesít|v|to finalise; to finalize
harmonizál|v|to harmonise {valamivel}
dokumentál|v|to document
bohóckodik|v|to clown around
csorog|v|to trickle
fűződik|v|to be linked {valakihez/valamihez}
szinkronizál|v|to dub; to synchronise
bagatellizál|v|to play down
áraszt|v|to give off; to exude
szellőzik|v|to be aired
érvénytelenít|v|to cancel; to invalidate
fosztogat|v|to loot
böngészik|v|to browse
görkorcsolyázik|v|to roller-skate
lejt|v|to slope
tágul|v|to widen; to expand
sorvad|v|to waste away
elnököl|v|to preside
alkudik|v|to bargain {valamire}
riad|v|to start (in fright) {valamire}
szigetel|v|to insulate
folyósít|v|to pay out
üdít|v|to refresh
árverez|v|to auction
zúdul|v|to pour down {valakire/valamire}
virrad|v|to dawn
tákol|v|to botch together
szépül|v|to grow more beautiful
skandál|v|to chant
rongál|v|to damage; to vandalise
pörköl|v|to roast; to singe
párosít|v|to pair; to match {valamit, valamivel}
nyomul|v|to press forward
lendít|v|to swing; to give a boost {valamin}
lappang|v|to lurk; to be latent
finomít|v|to refine
csordul|v|to well over
cselez|v|to dribble; to feint
adagol|v|to dose; to portion out
tündököl|v|to shine
segélyez|v|to give aid to
patronál|v|to sponsor
lelkesül|v|to become enthusiastic {valamiért}
élősködik|v|to sponge {valakin}
tolakodik|v|to push; to be intrusive
szikrázik|v|to sparkle
ratifikál|v|to ratify
hullámzik|v|to undulate; to fluctuate
hazudozik|v|to keep telling lies
halványul|v|to fade
becsmérel|v|to disparage
részesedik|v|to have a share {valamiből/valamiben}
kalandozik|v|to roam
hosszabbít|v|to extend; to lengthen
dicsekedik|v|to boast {valamivel}
kapar|v|to scrape; to scratch
dukál|v|to be due {valakinek}
tanácskozik|v|to confer {valakivel}
puhatolózik|v|to put out feelers
csoportosul|v|to gather in groups
kétségbeesik|v|to despair
szaglik|v|to smell (give off a smell)
mállik|v|to crumble
terelget|v|to shepherd
csavaroz|v|to screw (fasten)
élcelődik|v|to quip {valakin/valamin}
vegyül|v|to mingle {valamivel}
fakul|v|to fade
gőzöl|v|to steam
díjaz|v|to award a prize to; to appreciate
fürdőzik|v|to bathe
önöz|v|to address as Ön
kozák|n|Cossack
szimmetria|n|symmetry
flamand|adj|Flemish
barokk|adj|baroque
magán|adj|private (mostly in compounds, as magánélet)
képző|n|derivational suffix
`;
