export default `
üde|adj|fresh
ivászat|n|drinking bout
felszólítás|n|formal notice; demand
velő|n|marrow; brains (as food)
adóhivatal|n|tax office
epilepsziás|adj|epileptic
távolabbi|adj|more distant
meseszép|adj|fabulously beautiful
javíthatatlan|adj|incorrigible; beyond repair
inkvizíció|n|inquisition
tornác|n|porch; veranda
sarlatán|n|charlatan
meghálál|v|to repay (a kindness)
fiúcska|n|little boy
formula|n|formula
bajos|adj|awkward; difficult
mogyorós|adj|with hazelnuts
iszogat|v|to sip; to drink at leisure
visszhangzik|v|to echo {valamitől}
pofátlan|adj|[informal] shameless
fölös|adj|spare; surplus
káromkodás|n|swearing
elkeserítő|adj|disheartening
régről|adv|from long ago
ócskavas|n|scrap iron
rovarirtó|n|insecticide
szörnyszülött|n|freak
sziklás|adj|rocky
tonhalas|adj|with tuna
parkolás|n|parking
levendula|n|lavender
magasztos|adj|sublime
kandúr|n|tomcat
vérveszteség|n|loss of blood
izzadság|n|sweat
lángelme|n|genius
életveszély|n|mortal danger
érdektelen|adj|uninteresting; uninterested
önjelölt|adj|self-appointed
homofób|adj|homophobic
számjegyű|adj|of … digits
dereng|v|to dawn; to ring a faint bell {valakinek}
meghamisít|v|to falsify
ampulla|n|ampoule
összezár|v|to shut in together; to close ranks
álcázás|n|camouflage; disguise
küldönc|n|messenger
vidít|v|to cheer
vándorló|adj|wandering; migratory
füstölgő|adj|smoking; smouldering
indító|n|starter
elmebajos|adj|insane
lelkiismeretes|adj|conscientious
szita|n|sieve
éhezés|n|starvation
élősködő|n|parasite
beazonosít|v|to identify
meggátol|v|to prevent {valakit, valamiben}
polgártárs|n|fellow citizen
aksi|n|[informal] battery
kemoterápia|n|chemotherapy
idegsebész|n|neurosurgeon
megcsalás|n|cheating (on a partner)
idefele|adv|[informal] on the way here
neveletlen|adj|ill-mannered
plébános|n|parish priest
őrvezető|n|lance corporal
lecsúszik|v|to slide down; to miss out {valamiről}; to come down in the world
kispajtás|n|little friend
vétség|n|offence; misdemeanour
implantátum|n|implant
szemernyi|adj|a shred of
hazulról|adv|from home
lezáratlan|adj|unresolved; unsealed
száguldó|adj|speeding
vírusos|adj|viral
járatos|adj|well versed {valamiben}
tapintatos|adj|tactful
kavarog|v|to swirl
császárnő|n|empress (who rules)
bűnüldözés|n|law enforcement
ébredezik|v|to be waking up
kiismer|v|to get the measure of
arkangyal|n|archangel
birtokháborítás|n|trespass
felidegesít|v|to irritate
vadóc|n|wild child
növeszt|v|to grow (hair)
kötszer|n|dressing; bandage
elűz|v|to drive away
óvodás|n|kindergarten child
felülmúl|v|to surpass {valakit, valamiben}
katedrális|n|cathedral
helyőrség|n|garrison
kacagás|n|laughter
kóceráj|n|[informal] dump (a place)
szégyenteljes|adj|shameful
hozat|v|to have brought
jóravaló|adj|decent
meditáció|n|meditation
szívbaj|n|heart trouble; [informal] fright
mintakép|n|model; example
példás|adj|exemplary
verhetetlen|adj|unbeatable
kiás|v|to dig up
felvágós|adj|[informal] show-off
ledől|v|to topple; to lie down for a while
kozmetikai|adj|cosmetic
elsötétül|v|to go dark
érdekfeszítő|adj|gripping
hóbortos|adj|eccentric
járványügyi|adj|epidemiological
vérvonal|n|bloodline
pénzel|v|to bankroll
kábító|adj|narcotic; stunning
bombáz|v|to bomb; to bombard {valakit, valamivel}
tömény|adj|concentrated; strong (of drink)
felfújható|adj|inflatable
forradalmár|n|revolutionary
visszajelzés|n|feedback; confirmation
nemtörődöm|adj|couldn't-care-less
nyomdok|n|footsteps
kréta|n|chalk
csöng|v|to ring
nézettség|n|ratings (of viewers)
ötletes|adj|ingenious
vízszintes|adj|horizontal
eltöröl|v|to abolish; to dry (dishes)
kitérés|n|evasion; swerve
szégyellős|adj|shy
marokkói|adj|Moroccan
bizakodó|adj|hopeful
mentőcsapat|n|rescue team
hadovál|v|[informal] to blather
ételmérgezés|n|food poisoning
klikk|n|clique; click
nyűg|n|nuisance; burden
tartásdíj|n|maintenance; alimony
tolerancia|n|tolerance
elfordul|v|to turn away {valakitől/valamitől}
melegítő|n|tracksuit
kétéves|adj|two-year-old; two-year
keresgél|v|to search about
gázszivárgás|n|gas leak
cédula|n|slip of paper
hősnő|n|heroine
atmoszféra|n|atmosphere
heteroszexuális|adj|heterosexual
makk|n|acorn
korkülönbség|n|age difference
sebhelyes|adj|scarred
mázlis|adj|[informal] lucky
frontális|adj|head-on; frontal
képviselet|n|representation; agency
törvénytisztelő|adj|law-abiding
bomlás|n|decay; disintegration
izlandi|adj|Icelandic
lelök|v|to push off {valamit, valamiről}
birkózás|n|wrestling
illetlenség|n|impropriety
mitikus|adj|mythical
kibukik|v|to slip out; [informal] to lose it
erényes|adj|virtuous
jelképes|adj|symbolic; token
szakos|adj|majoring in
fokhagymás|adj|with garlic
bundás|adj|furry; battered (of food)
alvajáró|n|sleepwalker
kanári|n|canary
homokvihar|n|sandstorm
utóirat|n|postscript
másodikos|n|second-year pupil; second grader
hősködik|v|to play the hero
horda|n|horde
ultimátum|n|ultimatum
kifürkészhetetlen|adj|inscrutable
magánjellegű|adj|private
fikarcnyi|adj|the least bit of
megszokás|n|habit
lőfegyver|n|firearm
butuska|adj|[informal] silly (fondly)
rendőrkapitány|n|police chief
iram|n|pace
leprás|adj|leprous
lódul|v|to lurch; [informal] to get going
mindhalálig|adv|until death
lüke|adj|[informal] daft
imádság|n|prayer
ilyesféle|pron|of this sort
csapnivaló|adj|dreadful
menta|n|mint
kancsó|n|jug; pitcher
kotródik|v|[informal] to clear off
végiggondol|v|to think through
segglyuk|n|[vulgar] arsehole
kaukázusi|adj|Caucasian
utazgat|v|to travel around
korombeli|adj|of my age
száguld|v|to speed; to race
megbizonyosodik|v|to make sure {valamiről}
küszködik|v|to struggle {valamivel}
telefonkönyv|n|phone book
könnyelmű|adj|reckless; careless
felleg|n|[formal] cloud
házmester|n|caretaker (of a block of flats); janitor
lehengerlő|adj|overwhelming
meghajtó|n|drive (of a computer)
darabos|adj|lumpy; chunky
bármeddig|adv|however long
rezidencia|n|residence
életbevágó|adj|vital
kiirt|v|to exterminate
koncentráció|n|concentration
vendégház|n|guest house
kórterem|n|hospital ward
káprázat|n|illusion; dazzle
szerethető|adj|lovable
szárazság|n|drought; dryness
alóla|pron|from under him; from under her; from under it
tábortűz|n|campfire
dohos|adj|musty
bombabiztos|adj|bombproof; [informal] dead certain
társalgás|n|conversation
világosít|v|to lighten; to give light
félár|n|half price
elállít|v|to stop (a flow); to put out of adjustment
nyámnyila|adj|[informal] feeble
krapek|n|[informal] bloke
kamionos|n|lorry driver; trucker
veszélytelen|adj|harmless
kitisztít|v|to clean out
egyidejűleg|adv|simultaneously {valamivel}
gyónás|n|confession (to a priest)
eltávolítás|n|removal
hajvágás|n|haircut
bejuttat|v|to get (someone) in {valahova}
mókamester|n|joker; entertainer
hozzáfűznivaló|n|something to add
fényév|n|light year
formál|v|to shape; to form
mérföldkő|n|milestone
velejáró|n|side effect; what goes with it
becsapódik|v|to slam shut; to crash {valamibe}
pisál|v|[vulgar] to piss
zsernyák|n|[informal] cop
szempár|n|pair of eyes
hallgatag|adj|taciturn
lehallgat|v|to bug; to tap (a phone)
túlontúl|adv|all too
ahonnét|adv|from where (relative)
gyalogság|n|infantry
kibújik|v|to slip out {valahonnan}; to get out of {valami alól}
csuklyás|adj|hooded
boros|adj|wine; for wine
álomvilág|n|dream world
vagon|n|railway carriage; wagon
terjeszkedik|v|to expand
pufók|adj|chubby
átvitel|n|transfer; transmission
igazságosság|n|justice; fairness
tóparti|adj|lakeside
pisztráng|n|trout
megválaszolatlan|adj|unanswered
kitisztul|v|to clear up
szabvány|n|standard (technical)
őfensége|n|His Highness; Her Highness
felkutatás|n|tracing; search
vegán|adj|vegan
neon|n|neon
navigátor|n|navigator
morzsa|n|crumb
tűrhetetlen|adj|intolerable
miegymás|pron|what not
fedő|n|lid
közelmúlt|n|recent past
alamizsna|n|alms
bemelegítés|n|warm-up
tűzfal|n|firewall
jacht|n|yacht
kilégzés|n|exhalation
színészkedés|n|acting
űrállomás|n|space station
zarándok|n|pilgrim
borostyán|n|ivy; amber
levezet|v|to lead down; to work off; to derive; to chair
bankrabló|n|bank robber
röfi|n|[informal] piggy
hatvanas|adj|number sixty; in one's sixties; the sixties (with évek)
nyolcéves|adj|eight-year-old
osztó|n|divisor; dealer (of cards)
sérthetetlen|adj|inviolable; invulnerable
nyomaszt|v|to weigh on
üdvözlés|n|greeting
törtető|n|careerist
újít|v|to innovate
kiskapu|n|side gate; loophole
veszettség|n|rabies
selejtes|adj|faulty
varrás|n|sewing; seam
kutyuli|n|[informal] doggy
bemesél|v|to talk (someone) into believing {valakinek, valamit}
nyápic|adj|[informal] puny
hazaküld|v|to send home
együttérez|v|to sympathise {valakivel}
felfigyel|v|to take notice {valakire/valamire}
berág|v|[informal] to get cross {valakire}
jókedvű|adj|cheerful
provokatív|adj|provocative
vaskos|adj|thick; coarse
lángész|n|genius
evakuálás|n|evacuation
varázserő|n|magic power
disznóól|n|pigsty
visszaszív|v|to take back (one's words)
cipzár|n|zip; zipper
bunkóság|n|[informal] rudeness
mindenfele|adv|[informal] all over the place
wifi|n|Wi-Fi
rumli|n|[informal] mess
elmondható|adj|able to be said {valamiről}
szifilisz|n|syphilis
illedelmes|adj|well-mannered
sügér|n|perch (the fish)
védenc|n|protégé; client (of a defence lawyer)
harmadéves|adj|third-year
lepukkant|adj|[informal] run-down
szerzet|n|[informal] creature; monastic order
duci|adj|[informal] plump
szirén|n|siren (of myth)
testmozgás|n|physical exercise
kürt|n|horn (the instrument)
menthetetlen|adj|beyond saving; inexcusable
elhalványul|v|to fade
bársonyos|adj|velvety
afelé|adv|in that direction
angolna|n|eel
lelketlen|adj|heartless
éden|n|Eden
tolószékes|adj|in a wheelchair
okoskodik|v|to be a know-all; to reason
dohányzó|adj|smoking
kiszökik|v|to sneak out {valahonnan}
elmozdul|v|to shift; to move away
vagyonos|adj|wealthy
megtapasztal|v|to experience
megrémiszt|v|to frighten
kaktusz|n|cactus
megfogalmazás|n|wording
páva|n|peacock
bűnhődik|v|to be punished {valamiért}
nyafog|v|to whine
gátlástalan|adj|unscrupulous; uninhibited
méretes|adj|sizeable
mutatós|adj|showy; good-looking
iszap|n|mud; silt
fóka|n|seal (the animal)
csevegés|n|chat
kanyon|n|canyon
hüvely|n|sheath; pod; vagina
mélytengeri|adj|deep-sea
cérna|n|thread
márkás|adj|branded
négyéves|adj|four-year-old; four-year
szűkít|v|to narrow; to take in (clothes)
tapéta|n|wallpaper
meghatódik|v|to be moved {valamitől/valamin}
összetartó|adj|close-knit
gyönyörűséges|adj|delightful
tűzeset|n|fire (an incident)
vacsoraidő|n|dinner time
lekezelő|adj|condescending
vitorlás|n|sailing boat
megsajnál|v|to feel sorry for
rászáll|v|to land on {valamire}; [informal] to pick on {valakire}
eldurvul|v|to turn nasty
kifordul|v|to turn out {valahonnan}; to turn inside out
karamellás|adj|caramel
mellbimbó|n|nipple
ijedős|adj|easily frightened
nedvesség|n|moisture
szamárság|n|silliness
zsivány|n|bandit; rascal
csücsül|v|[informal] to sit (of a child)
aláz|v|to humiliate
tengeribeteg|adj|seasick
hajtás|n|shoot (of a plant); fold; rush
megszúr|v|to prick; to stab
farkaséhes|adj|ravenous
kietlen|adj|desolate
megsemmisítés|n|destruction; annulment
aktatáska|n|briefcase
tova|adv|[formal] away; [formal] onward
bugyuta|adj|[informal] silly
engedmény|n|concession; discount
megkezdés|n|start; commencement
dudor|n|bump; lump
harmadfokú|adj|third-degree
rehabilitáció|n|rehabilitation
bunyózik|v|[informal] to scrap
limitál|v|to limit
kopár|adj|barren
maradi|adj|old-fashioned
bénító|adj|paralysing
nikotin|n|nicotine
bába|n|[dated] midwife
önpusztító|adj|self-destructive
fakó|adj|faded; pale
baklövés|n|blunder
főkapitány|n|police commissioner
főnökasszony|n|boss (a woman)
flört|n|flirtation
lesújtó|adj|devastating
durr|interj|bang
kerámia|n|ceramics; pottery
hárul|v|to fall to (of a duty) {valakire}
mangó|n|mango
hangulatos|adj|cosy; atmospheric
alant|adv|[formal] below
véreb|n|bloodhound
meghibásodás|n|breakdown; fault
elfoglaltság|n|commitment; something to do
kúr|v|[vulgar] to fuck
éppoly|pron|just as
veretlen|adj|unbeaten
emberevő|n|cannibal
fellángolás|n|flare-up; infatuation
genny|n|pus
próbatétel|n|ordeal; trial
csillagászati|adj|astronomical
talpraesett|adj|resourceful
sétagalopp|n|walkover (an easy win); canter
hulló|adj|falling
sírós|adj|tearful
légzsák|n|airbag
revolver|n|revolver
vitéz|n|warrior; knight
irritáló|adj|irritating
gipsz|n|plaster; plaster cast
maszat|n|smudge
négykézláb|adv|on all fours
arcátlanság|n|impudence
időeltolódás|n|time difference
dedikál|v|to sign (a book)
becsavarodik|v|[informal] to go round the bend
kómás|adj|comatose; [informal] groggy
lekváros|adj|with jam
kíváncsiskodik|v|to pry
orgia|n|orgy
biometrikus|adj|biometric
szauna|n|sauna
sorozatszám|n|serial number
tövig|adv|to the root; all the way in
skizofrénia|n|schizophrenia
bedől|v|to cave in; [informal] to fall for {valakinek/valaminek}
uzsorás|n|loan shark
fémes|adj|metallic
paragrafus|n|section (of a law)
hadar|v|to gabble
piciny|adj|tiny
formáz|v|to shape; to format
képzelgés|n|fantasy
vészkijárat|n|emergency exit
beszámítható|adj|of sound mind
beleegyező|adj|consenting
bináris|adj|binary
keserűség|n|bitterness
bemászik|v|to climb in {valahova}
jómódú|adj|well-to-do
sörös|adj|beer; for beer
áramlás|n|flow
koleszterin|n|cholesterol
termesz|n|termite
szupermarket|n|supermarket
szétnéz|v|to look around
biszexuális|adj|bisexual
fegyverzet|n|armament
erőlködik|v|to strain; to try hard
mivelhogy|conj|since; seeing that
elkerülhető|adj|avoidable
sóoldat|n|saline
dokk|n|dock
elvakít|v|to blind; to dazzle
üzenetrögzítő|n|answering machine
szakosodik|v|to specialise {valamire}
jós|n|soothsayer
tréning|n|training
definíció|n|definition
eltakarít|v|to clear away
jobbára|adv|mostly
elül|v|to die down; to move seats
könnycsepp|n|teardrop
golfpálya|n|golf course
sajtókonferencia|n|press conference
műtőasztal|n|operating table
csodaország|n|wonderland
lábujjhegy|n|tiptoe
kedveskedik|v|to be nice {valakinek}; to treat {valakinek, valamivel}
görcsöl|v|to cramp; [informal] to fret {valamin}
csekkol|v|[informal] to check
belebotlik|v|to bump into {valakibe/valamibe}
orvostanhallgató|n|medical student
csajozik|v|[informal] to chase girls
szelvény|n|coupon; ticket (of a lottery)
lánykori|adj|maiden (of a name); of girlhood
jó tanács|nphr|piece of good advice
lassacskán|adv|little by little
lógós|n|[informal] shirker; [informal] truant
felderít|v|to find out; to cheer up; to reconnoitre
nyafogás|n|whining
rémület|n|terror; fright
glória|n|halo
metán|n|methane
kaka|n|[informal] poo
jóféle|adj|of good quality
körforgás|n|cycle; circulation
rászolgál|v|to deserve {valamire}
ecetes|adj|with vinegar; pickled
leltár|n|inventory; stocktaking
hajlam|n|tendency; inclination
menedékjog|n|right of asylum
prédikál|v|to preach
`;
