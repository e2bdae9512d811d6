export default `
kedvezményes|adj|discounted; reduced (in price)
trónörökös|n|heir to the throne
mesterkedik|v|to scheme {valamiben}
karaoke|n|karaoke
büntetőjogi|adj|criminal (in law)
napraforgó|n|sunflower
leél|v|to live out (one's life)
másodpilóta|n|co-pilot
fáradhatatlan|adj|tireless
szikrázó|adj|sparkling
készséges|adj|obliging; helpful
guru|n|guru
tagság|n|membership
ejnye|interj|tut-tut
begörcsöl|v|to get a cramp
véna|n|vein
visszakerül|v|to get back {valahova}; to be returned {valahova}
szupersztár|n|superstar
torkig|adv|up to the throat; fed up
időzítő|n|timer
kikészül|v|[informal] to be worn out {valamitől}
mészáros|n|butcher
jelenlévő|n|person present
hitetlen|adj|unbelieving; incredulous
rohamos|adj|rapid
futtat|v|to run (a program or horse); to train (a plant)
feltehetően|adv|presumably
ketchup|n|ketchup
kiválasztott|adj|chosen; selected
szivárgás|n|leak; leakage
hívó|n|caller
spicli|n|[informal] snitch
félmeztelen|adj|half-naked
biznisz|n|[informal] business
sellő|n|mermaid
orgazmus|n|orgasm
húzós|adj|[informal] tough; [informal] steep (of a price)
irónia|n|irony
betűs|adj|of … letters
jegyes|n|fiancé; fiancée
fiatalság|n|youth; young people
bestia|n|beast
hétéves|adj|seven-year-old
sznob|n|snob
omlett|n|omelette; omelet
következetesen|adv|consistently
hátrányos|adj|disadvantageous; disadvantaged
hév|n|heat (of feeling); ardour
elgondolkodtató|adj|thought-provoking
bajtárs|n|comrade-in-arms
banya|n|hag (an insult)
takarékpénztár|n|savings bank
irgalmaz|v|to have mercy {valakinek}
csöves|n|[informal] tramp; [informal] bum
rejtekhely|n|hiding place
lándzsa|n|spear; lance
beszarik|v|[vulgar] to shit oneself
indítvány|n|motion; proposal
jókora|adj|sizeable
anonim|adj|anonymous
szintúgy|adv|likewise
atom|n|atom
kegyelmes|adj|merciful
párduc|n|panther; leopard
csóka|n|jackdaw; [informal] guy
falka|n|pack (of animals)
kétszemélyes|adj|for two people
fegyelmezett|adj|disciplined
fegyelmez|v|to discipline
címez|v|to address (a letter) {valamit, valakinek}
megfájdul|v|to start to hurt
bökkenő|n|snag; catch
hátrább|adv|further back
hohó|interj|hold on; aha
halleluja|interj|hallelujah
viszály|n|strife; feud
kadét|n|cadet
kőkemény|adj|rock-hard
függőség|n|addiction; dependence
alakzat|n|formation; shape
törmelék|n|rubble; debris
kismadár|n|little bird
gépezet|n|machinery
könyörül|v|to take pity {valakin}
szükségszerű|adj|inevitable; necessary
stáb|n|crew (of a film); staff
meglóg|v|[informal] to run off
elhamarkodott|adj|hasty; rash
detonátor|n|detonator
vipera|n|viper
haha|interj|ha ha
bak|n|buck; billy goat; trestle
repedés|n|crack
csatatér|n|battlefield
cigizik|v|[informal] to smoke
megbízott|n|agent; representative
nyalóka|n|lollipop
átvészel|v|to live through; to weather
aszteroida|n|asteroid
inspiráló|adj|inspiring
troll|n|troll
rázós|adj|bumpy; [informal] risky
szégyentelen|adj|shameless
boszi|n|[informal] witch
merénylő|n|assassin; attacker
kitervelt|adj|premeditated
elsül|v|to go off (of a gun); [informal] to turn out
felkelő|n|insurgent; rebel
égés|n|burning; burn; [informal] embarrassment
menekülő|adj|fleeing
turmix|n|milkshake; smoothie; blender
gazdagság|n|wealth
egyéjszakás|adj|one-night
elvonó|n|[informal] rehab
matróz|n|sailor
verda|n|[informal] car
frissítő|n|refreshment
sunyi|adj|sly; sneaky
bűntárs|n|accomplice
izgató|adj|exciting; arousing
őrületes|adj|[informal] tremendous; [informal] crazy
valamerre|adv|in some direction; somewhere
igazgatóhelyettes|n|deputy director; deputy head
algoritmus|n|algorithm
kifolyólag|postp|as a result {valamiből}
törvényellenes|adj|unlawful
csapatmunka|n|teamwork
felfedező|n|explorer; discoverer
rámegy|v|to be used up {valamire}; to fit onto {valamire}
öregfiú|n|old boy
éppúgy|adv|just as; in just the same way
menekvés|n|escape; way out
közrendőr|n|constable
mersz|n|nerve; daring
megrögzött|adj|inveterate; confirmed
nagyképű|adj|conceited
osztriga|n|oyster
feltakarít|v|to clean up
tengerentúli|adj|overseas
vérkép|n|blood count
elkeseredett|adj|desperate; embittered
bök|v|to poke; to jab
harmónia|n|harmony
invázió|n|invasion
gettó|n|ghetto
gagyi|adj|[informal] trashy; [informal] cheap
pöcsfej|n|[vulgar] dickhead
feldolgozóipar|n|manufacturing industry
szerver|n|server (a computer)
sietős|adj|hurried; urgent
szimuláció|n|simulation
pálca|n|stick; wand; baton
beépül|v|to be built in {valamibe}; to infiltrate {valamibe}
legelőször|adv|first of all; for the very first time
felemészt|v|to consume; to use up
szarzsák|n|[vulgar] sack of shit
limuzin|n|limousine
fax|n|fax
határtalan|adj|boundless
kitaláció|n|fabrication; fiction
koma|n|godfather of one's child; [informal] pal
hazudós|adj|given to lying
pazarlás|n|waste; extravagance
profit|n|profit
vadember|n|savage
prédikátor|n|preacher
tisztelendő|n|reverend (Catholic)
újfajta|adj|new kind of
zseton|n|chip (in gambling); token
söpredék|n|scum; rabble
vándor|n|wanderer
bowling|n|bowling
förtelmes|adj|hideous
szociopata|n|sociopath
huncut|adj|mischievous
használatos|adj|in use
ellenállhatatlan|adj|irresistible
masszív|adj|solid; massive
udvariasság|n|politeness
gúny|n|mockery; sarcasm
rúgás|n|kick
olyannyira|adv|so much so
amulett|n|amulet
jövendőbeli|adj|future; intended
szétver|v|to smash up
étkező|n|dining room
trópusi|adj|tropical
tervrajz|n|blueprint
tervezés|n|planning; design
boszorka|n|[informal] little witch
hírnök|n|messenger; herald
fajankó|n|[informal] dolt
gyalázatos|adj|disgraceful
körbenéz|v|to look around
egyhamar|adv|any time soon (with a negative)
pác|n|marinade; [informal] fix
pöttyös|adj|spotted; polka-dot
tárgyaló|n|meeting room; negotiator
virágzó|adj|flowering; flourishing
kisöcs|n|little brother
senkiházi|n|good-for-nothing
molekuláris|adj|molecular
mogyoróvaj|n|peanut butter
kurafi|n|[vulgar] son of a bitch
vérvizsgálat|n|blood test
tároló|n|storeroom; container
rosszabbodik|v|to get worse
golfozik|v|to play golf
nyálas|adj|slobbery; [informal] soppy
bazi|adj|[informal] whopping
kiürül|v|to become empty
kannibál|n|cannibal
csigavér|interj|[informal] keep your cool
nagyokos|n|know-all; know-it-all
kapás|n|bite (in fishing)
taknyos|adj|[informal] snotty
gyalázat|n|disgrace
joker|n|joker (a card); wild card
kétségbeesés|n|despair
zselé|n|jelly; gel
sivár|adj|bleak; dreary
szerződéses|adj|contractual; on contract
marok|n|hollow of the hand; handful
régészeti|adj|archaeological
riport|n|report (in the media)
szívecske|n|little heart
elhajt|v|to drive off; to chase away
fix|adj|fixed
csorda|n|herd (of cattle)
fecskendő|n|syringe
könyörület|n|mercy; compassion
elkél|v|to be sold; to come in useful
visszaélés|n|abuse; misuse
stílusos|adj|stylish
fáklya|n|torch (burning)
áramszünet|n|power cut; power outage
komédia|n|comedy
idenéz|v|to look here
kiráz|v|to shake out
mihelyst|conj|as soon as
neheztel|v|to bear a grudge {valakire}
főnix|n|phoenix
megdöbbent|v|to shock; to astound
fúró|n|drill (the tool)
bentlakásos|adj|residential; boarding
gofri|n|waffle
kupi|n|[informal] mess; [informal] brothel
karate|n|karate
flúgos|adj|[informal] nutty
hadosztály|n|division (of an army)
alkimista|n|alchemist
vérszomjas|adj|bloodthirsty
alezredes|n|lieutenant colonel
utánajár|v|to look into {valaminek}
sámán|n|shaman
romboló|adj|destructive
erőtér|n|force field
telitalálat|n|bullseye; jackpot
előérzet|n|premonition
érző|adj|feeling; sentient
megmagyarázhatatlan|adj|inexplicable
racionális|adj|rational
ásványi|adj|mineral
almás|adj|with apples
sziréna|n|siren
ólom|n|lead (the metal)
fing|n|[vulgar] fart
utánpótlás|n|fresh supplies; rising generation
meghagy|v|to leave (as it is); to leave instructions {valakinek}
kán|n|khan
tubus|n|tube (of paste)
jogtalan|adj|unlawful; unjustified
megkockáztat|v|to risk; to venture
megindul|v|to start moving; to begin
fószer|n|[informal] geezer
parádé|n|parade; show
kempingezik|v|to go camping
túlerő|n|superior numbers
makulátlan|adj|spotless; immaculate
dicsőséges|adj|glorious
ránézés|n|glance; look
kiábrándító|adj|disappointing
zászlóalj|n|battalion
steril|adj|sterile
szárnyas|n|poultry; fowl
lárma|n|din; racket
horgony|n|anchor
világbajnok|n|world champion
tisztes|adj|respectable
hátrahagy|v|to leave behind
puskapor|n|gunpowder
mindenség|n|the universe
gabona|n|grain; cereal
céltalan|adj|aimless
specialista|n|specialist
felizgat|v|to excite; to upset
akut|adj|acute
pech|n|[informal] bad luck
néne|n|[dated] elder sister; aunt
kutakodik|v|to rummage; to snoop
távollét|n|absence
bikini|n|bikini
szennyez|v|to pollute
karton|n|cardboard; carton; record card
impulzus|n|impulse
pina|n|[vulgar] cunt
szaftos|adj|juicy
kigyullad|v|to catch fire; to light up
hívogat|v|to keep calling; to beckon
agyatlan|adj|[informal] brainless
antenna|n|aerial; antenna
dagály|n|high tide
fürge|adj|nimble
tagadás|n|denial; negation
lerobban|v|[informal] to break down
kaviár|n|caviar
semennyi|pron|none at all
mindenhonnan|adv|from everywhere
kereset|n|earnings; lawsuit
öngyújtó|n|lighter
napfelkelte|n|sunrise
lemészárol|v|to slaughter; to massacre
hasznavehetetlen|adj|useless
háromszoros|adj|triple; threefold
vércsoport|n|blood group; blood type
onnét|adv|from there
szüzesség|n|virginity
otthonos|adj|homely; cosy; at home (in a subject) {valamiben}
ilyesfajta|pron|of this sort
kegyelmez|v|to spare {valakinek}
tyű|interj|[informal] wow
cukros|adj|sugary; [informal] diabetic
szelep|n|valve
megrázó|adj|shocking; harrowing
indítás|n|starting; launch
kitervel|v|to plot; to devise
következetes|adj|consistent
megállíthatatlan|adj|unstoppable
hóhér|n|executioner
curry|n|curry
elvont|adj|abstract
lángol|v|to blaze
ökör|n|ox; [informal] idiot
kontrollál|v|to control; to check
pancser|n|[informal] bungler
törzsőrmester|n|staff sergeant
komikus|adj|comical
célszemély|n|target (a person)
kispad|n|bench (for substitutes)
kézirat|n|manuscript
apacs|n|Apache
nevelkedik|v|to be brought up {valahol}
gyanánt|postp|[formal] by way of; [formal] as
ópium|n|opium
ünneprontó|n|spoilsport
éjjelente|adv|at night (regularly)
sportos|adj|sporty
leleplez|v|to expose; to unveil
prófécia|n|prophecy
túladagolás|n|overdose
ferde|adj|slanting; crooked
hűhó|n|fuss; ado
könyörületes|adj|merciful
stukker|n|[informal] gun
nevettet|v|to make laugh
szentimentális|adj|sentimental
sajna|adv|[informal] unfortunately
milligramm|n|milligram
nemzetbiztonsági|adj|national security
kandalló|n|fireplace
közvetett|adj|indirect
altiszt|n|non-commissioned officer
végérvényesen|adv|definitively; once and for all
elragad|v|to snatch away; to carry away
tekintélyes|adj|respected; considerable
fasírt|n|meatball; meat loaf
fáraó|n|pharaoh
dózis|n|dose
ezren|num|a thousand (people)
megszállás|n|occupation (of a country)
kísérteties|adj|ghostly; uncanny
szamaritánus|n|Samaritan
elégszer|adv|often enough
csontos|adj|bony
figyelemre méltó|phr|remarkable
életveszélyes|adj|life-threatening; highly dangerous
tárgyalóterem|n|courtroom; conference room
szembeni|adj|towards {valakivel/valamivel}; opposite
forróság|n|heat
szúrás|n|prick; stab; sting
vétkezik|v|to sin
patt|n|stalemate
bennszülött|n|native
elintéznivaló|n|errand; thing to see to
vagina|n|vagina
akármennyi|pron|however much; any amount
készültség|n|alert; readiness
idétlen|adj|[informal] silly; [informal] clumsy
járgány|n|[informal] vehicle
marsall|n|marshal
sikoly|n|scream
emeletes|adj|with an upper floor; of … storeys; double-decker
csúszós|adj|slippery
komor|adj|gloomy; grim
gyászoló|n|mourner
csillapodik|v|to subside; to calm down
teknőc|n|turtle; tortoise
akárhová|adv|to anywhere; wherever
csődör|n|stallion
azalatt|adv|meanwhile
gyarmati|adj|colonial
mosómedve|n|raccoon
felmelegedés|n|warming
színdarab|n|play (for the stage)
szentatya|n|Holy Father
dutyi|n|[informal] jail
undorodik|v|to be disgusted {valakitől/valamitől}
hangzás|n|sound (its quality)
szalagavató|n|school leavers' ball
lefele|adv|[informal] downwards
megaláztatás|n|humiliation
trágya|n|manure
metafora|n|metaphor
bántalmazás|n|abuse; assault
kelleténél|adv|than necessary
hazudozás|n|lying
efelől|adv|about this
filmsztár|n|film star; movie star
keresztes|adj|with a cross; crusading
apránként|adv|little by little
pánikol|v|[informal] to panic
gyakorló|adj|practising; training
hatástalanít|v|to defuse; to neutralise
nemesi|adj|noble (of the nobility)
magadfajta|adj|of your kind
start|n|start
panel|n|panel; prefab block of flats
döbbenetes|adj|astounding; shocking
szemétdomb|n|rubbish heap
hadbíróság|n|court martial
merevlemez|n|hard disk
mérgezés|n|poisoning
polip|n|octopus; polyp
belerángat|v|to drag into {valakit, valamibe}
megtorlás|n|reprisal; retaliation
felnyit|v|to open up
hívatlan|adj|uninvited
piás|adj|[informal] drunk
leng|v|to swing; to flutter
átvág|v|to cut through; to take a short cut {valamin}; [informal] to cheat
feszít|v|to stretch; to prise; [informal] to strut
egyvalaki|pron|one person
kivár|v|to wait for (to the end); to bide one's time
diplomata|n|diplomat
felemelkedik|v|to rise
kiköp|v|to spit out
tampon|n|tampon; swab
szabályellenes|adj|against the rules
kapzsiság|n|greed
kilométeres|adj|… kilometres long
vérző|adj|bleeding
románc|n|romance
gonosztevő|n|evildoer; villain
mágnes|n|magnet
színlel|v|to feign; to pretend
mélységes|adj|profound
színfal|n|scenery; wings (of a stage)
rögvest|adv|[dated] forthwith
irányíthatatlan|adj|uncontrollable
major|n|manor farm
kirakós|n|jigsaw puzzle
juj|interj|ooh; ouch
szaglászik|v|to sniff around
taxis|n|taxi driver
finomság|n|delicacy; treat; subtlety
szervusztok|interj|hello (to several people, informal); bye (to several people, informal)
lelassít|v|to slow down
tüzelés|n|firing; heating
majonéz|n|mayonnaise
szanaszét|adv|all over the place
engedelem|n|[formal] permission
analízis|n|analysis
sündisznó|n|hedgehog
rituális|adj|ritual
faragatlan|adj|uncouth
tata|n|[informal] grandad; [informal] old man
zabkása|n|porridge; oatmeal
pultos|n|counter assistant; bartender
múmia|n|mummy (embalmed)
vegyszer|n|chemical
békefenntartó|n|peacekeeper
illeszkedik|v|to fit {valamihez/valamibe}
jutalék|n|commission (a payment)
belekever|v|to mix in {valamit, valamibe}; to involve {valakit, valamibe}
ingatlanügynök|n|estate agent; realtor
szultán|n|sultan
csintalan|adj|naughty
kellék|n|prop; accessory
vacok|n|den; lair
aluli|adj|under (an age or amount)
ártalmas|adj|harmful {valakire/valamire}
stréber|n|[informal] swot; [informal] nerd
focista|n|footballer; soccer player
nagyszájú|adj|loud-mouthed
rímel|v|to rhyme {valamire/valamivel}
kobra|n|cobra
felvonás|n|act (of a play); hoisting
magamfajta|adj|of my kind
belead|v|to put in (effort or money) {valamit, valamibe}
ötéves|adj|five-year-old; five-year
bárka|n|barge; ark
fizetésemelés|n|pay rise; raise
keresnivaló|n|business (being somewhere)
köntös|n|dressing gown; robe
kalória|n|calorie
elnéző|adj|lenient {valakivel}
néhanapján|adv|now and then
gyújtogatás|n|arson
kérdő|adj|questioning; interrogative
lenyomat|n|imprint
maszkos|adj|masked
boksz|n|boxing; booth
tisztaság|n|cleanliness; purity
elsősegély|n|first aid
elrohan|v|to rush off
felkavaró|adj|upsetting
megreped|v|to crack
lukas|adj|with a hole in it
leplez|v|to conceal; to disguise
paranoia|n|paranoia
mezítláb|adv|barefoot
hepatitis|n|hepatitis
bizonnyal|adv|surely (in "minden bizonnyal")
tudat|v|[formal] to let know; to inform {valakivel, valamit}
híja|n|lack; what is missing
penny|n|penny
andalúz|adj|Andalusian
régebb|adv|longer (in "régebb óta")
sms|n|text message
yard|n|yard (the measure)
`;
