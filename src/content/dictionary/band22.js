export default `
egykoron|adv|[formal] once upon a time
beton|n|concrete
zseblámpa|n|torch; flashlight
puncs|n|punch (the drink or flavour)
faház|n|wooden house; cabin
másfelé|adv|in another direction
éhező|adj|starving
másodéves|adj|second-year
teremtő|n|creator
akkorra|adv|by then
ütközet|n|battle
macsó|n|macho
poszter|n|poster
tetem|n|corpse; carcass
kajál|v|[informal] to eat
különálló|adj|separate; detached
fájó|adj|aching; painful
elvarázsol|v|to enchant
hamisít|v|to forge
virágos|adj|flowery
akárhova|adv|to anywhere; wherever
lebegő|adj|floating
környékbeli|adj|local; nearby
eljövendő|adj|to come; future
mézes|adj|with honey
törődés|n|care; attention
tündérmese|n|fairy tale
bronz|n|bronze
végtelenség|n|infinity
annyian|adv|so many (people)
mánia|n|mania; obsession
természetellenes|adj|unnatural
mindeközben|adv|meanwhile
űrlény|n|alien
pakli|n|pack (of cards)
válogatós|adj|picky
lányos|adj|girlish
főbejárat|n|main entrance
méltányol|v|to appreciate
vézna|adj|scrawny
labilis|adj|unstable
zord|adj|grim; harsh
rettenthetetlen|adj|fearless
élettelen|adj|lifeless
testrész|n|part of the body
helyzetjelentés|n|situation report
portál|n|portal; shopfront
kupac|n|heap
dühöngő|adj|raging
heten|num|seven (people)
tandíj|n|tuition fee
illatos|adj|fragrant
mackó|n|teddy bear; little bear
megannyi|pron|[formal] so many
elegen|adv|enough (people)
csibész|n|rascal
madárka|n|little bird
infravörös|adj|infrared
hozzávaló|n|ingredient
szösz|n|fluff; lint
babonás|adj|superstitious
kikezd|v|to make a pass {valakivel}; to pick a quarrel {valakivel}; to corrode
kishúg|n|little sister
elsős|n|first-year pupil; first grader
merő|adj|sheer; mere
meghibásodik|v|to break down
hadjárat|n|campaign (military)
szenzor|n|sensor
csel|n|ruse; trick
elvitel|n|takeaway; takeout
gaz|n|weeds
ásó|n|spade
elfogult|adj|biased {valakivel szemben}
ráncos|adj|wrinkled
máglya|n|bonfire; stake
fogytán|adv|running out
arckifejezés|n|facial expression
fénylő|adj|shining
ráír|v|to write on {valamit, valamire}; [informal] to message {valakire}
stádium|n|stage; phase
tornaterem|n|gymnasium
búcsúlevél|n|farewell letter
összetevő|n|component; ingredient
rusnya|adj|[informal] ugly
pép|n|pulp; mush
tor|n|funeral feast; thorax
elás|v|to bury
figyelmetlen|adj|inattentive; careless
rengetegszer|adv|very many times
időutazás|n|time travel
mentolos|adj|menthol; minty
bankrablás|n|bank robbery
spéci|adj|[informal] special
passzív|adj|passive
vízesés|n|waterfall
szett|n|set
ingatag|adj|unsteady
kézfogás|n|handshake
szörfözik|v|to surf
vigyorog|v|to grin {valakire}
jéghegy|n|iceberg
képlet|n|formula
férkőzik|v|to worm one's way {valahova}
idelenn|adv|down here
bűvös|adj|magic
alávaló|adj|base; vile
hallucinál|v|to hallucinate
operatőr|n|camera operator
múltbéli|adj|past
eshetőség|n|eventuality
magánzárka|n|solitary confinement
dilinyós|adj|[informal] loony
szűkös|adj|scarce; cramped
megvakul|v|to go blind
makaróni|n|macaroni
kivezető|adj|leading out
névjegykártya|n|business card
nyitó|adj|opening
szivárog|v|to leak; to seep
befut|v|to run in {valahova}; to pull in (of a train); to make it big
papagáj|n|parrot
megkímél|v|to spare {valakit, valamitől}
kibírhatatlan|adj|unbearable
magasságos|adj|[dated] most high
országszerte|adv|all over the country
zaklató|n|harasser; stalker
kalandor|n|adventurer
orvlövész|n|sniper
belevaló|adj|[informal] plucky
egyenletes|adj|even; steady
dugás|n|[vulgar] screwing
megéget|v|to burn (something)
bolondos|adj|zany
elkülönít|v|to separate {valamit, valamitől}; to set aside
hétszer|adv|seven times
elengedhetetlen|adj|essential
lojális|adj|loyal {valakihez}
vízvezeték|n|water pipe; plumbing
kimondhatatlan|adj|unspeakable; unpronounceable
jóslat|n|prophecy; prediction
mozdít|v|to move (something)
kombinál|v|to combine {valamit, valamivel}; [informal] to overthink
pupilla|n|pupil (of the eye)
őrjárat|n|patrol
baljós|adj|ominous
nőcsábász|n|womaniser
bűbájos|adj|charming
formás|adj|shapely
elfajul|v|to get out of hand
garnéla|n|shrimp; prawn
fizető|adj|paying; paid
veszteg|adv|still (not moving)
karbantartó|n|maintenance worker
vágó|n|film editor; cutter
éjszakás|adj|on the night shift
szomszédság|n|neighbourhood; neighbours
móló|n|pier
nagykutya|n|[informal] big shot
lehelet|n|breath
kifogástalan|adj|impeccable
hüvelyk|n|inch; thumb
alaptalan|adj|unfounded
fogamzásgátló|n|contraceptive
visszavágó|n|return match
jóindulat|n|goodwill
fogatlan|adj|toothless
idekinn|adv|out here
kaméleon|n|chameleon
szirup|n|syrup
egyedüllét|n|solitude
csarnok|n|hall; covered market
elcsúszik|v|to slip {valamin}
cseléd|n|servant; farm servant
szívós|adj|tough; tenacious
népség|n|rabble; folk
kiképző|n|drill instructor
aggódás|n|worrying
borz|n|badger
óvintézkedés|n|precaution
perec|n|pretzel
szemkontaktus|n|eye contact
birkózó|n|wrestler
ragadós|adj|sticky; catching
ajánlólevél|n|letter of recommendation
csúf|adj|ugly
rekedt|adj|hoarse
reked|v|to get stranded {valahol}
terápiás|adj|therapeutic
rizsa|n|[informal] waffle (talk)
rendőrőrs|n|police station
álnok|adj|treacherous
tökmag|n|pumpkin seed; [informal] shrimp (a child)
múló|adj|passing; fleeting
formalitás|n|formality
müzli|n|muesli
abnormális|adj|abnormal
gratula|interj|[informal] congrats
tolakodó|adj|pushy; intrusive
inzulin|n|insulin
mumus|n|bogeyman
elfojt|v|to suppress; to stifle
nagypapi|n|[informal] grandpa
másvalaki|pron|someone else
feminista|adj|feminist
csőcselék|n|mob
jogsi|n|[informal] driving licence; [informal] driver's license
állkapocs|n|jaw
nyomorúságos|adj|miserable
tüzérség|n|artillery
ősrégi|adj|ancient
habozás|n|hesitation
eszement|adj|[informal] crazy
újdonsült|adj|newly made; brand-new (of a role)
átbeszél|v|to talk over {valamit, valakivel}
elsőéves|adj|first-year
szűrő|n|filter; strainer
ugyanoda|adv|to the same place
felperes|n|plaintiff
expressz|adj|express
mosolygós|adj|smiley
oszlop|n|column; pillar; pole
kaki|n|[informal] poo
régész|n|archaeologist
citromos|adj|with lemon
helyreáll|v|to be restored
kápé|n|[informal] cash
orbitális|adj|[informal] colossal; orbital
mottó|n|motto
hisztérikus|adj|hysterical
gyülekező|n|gathering; assembly
füstös|adj|smoky
pápá|interj|[informal] bye-bye
láthatár|n|horizon
opció|n|option
lévén|conj|[formal] being; [formal] since
alkat|n|build; constitution
penész|n|mould; mold
térfigyelő|adj|surveillance (of a camera)
cselekvés|n|action
dörzsöl|v|to rub
diliház|n|[informal] madhouse
sekély|adj|shallow
atyaisten|interj|good God
átmérőjű|adj|… in diameter
beijed|v|[informal] to get scared
alantas|adj|base; menial
világosság|n|light; clarity
barátságtalan|adj|unfriendly
humoros|adj|humorous
éspedig|conj|namely
festés|n|painting (the activity); dyeing
durranás|n|bang
borzalom|n|horror
válogatás|n|selection
nyavalya|n|[informal] ailment; [informal] heck
bájital|n|magic potion
kicsiny|adj|tiny
megalapozott|adj|well-founded
megalapoz|v|to lay the foundation of
leszűkít|v|to narrow down {valamit, valamire}
megvet|v|to despise; to make (the bed)
hézag|n|gap
őrködik|v|to keep watch {valami felett}
összedől|v|to collapse
hologram|n|hologram
akaratlan|adj|unintentional
átfut|v|to run across {valamin}; to skim
istentelen|adj|godless
vesztenivaló|n|something to lose
zsémbes|adj|grouchy
babona|n|superstition
letét|n|deposit; escrow
elektronika|n|electronics
precíz|adj|precise
ízléstelen|adj|tasteless (in bad taste)
szemközti|adj|opposite
organikus|adj|organic
rejtőzködik|v|to be hiding
protestáns|adj|Protestant
alsógatya|n|[informal] underpants
puma|n|puma; cougar
duda|n|horn (of a car); bagpipes
motiváció|n|motivation
szeméttelep|n|rubbish dump; garbage dump
trójai|adj|Trojan
szuvenír|n|souvenir
prostitúció|n|prostitution
felhagy|v|to give up {valamivel}
víg|adj|merry
hitelpiac|n|credit market
futamidő|n|term (of a loan)
atomenergia|n|nuclear energy
megnyerő|adj|engaging; winning
bolyhos|adj|fluffy
ellenszenves|adj|unlikeable
jegygyűrű|n|wedding ring; engagement ring
pisi|n|[informal] wee; [informal] pee
feledés|n|oblivion
messiás|n|messiah
líra|n|lyric poetry; lira
páncélos|adj|armoured
hátrál|v|to back away
előzőleg|adv|previously
reneszánsz|n|Renaissance
galaktikus|adj|galactic
nonszensz|n|nonsense
ízléses|adj|tasteful
hasonlítható|adj|comparable {valamihez}
hajthatatlan|adj|unyielding
picike|adj|teeny
rákeres|v|to search for (online) {valamire}
rezervátum|n|reserve; reservation (land)
részmunkaidős|adj|part-time
megindító|adj|moving
tapló|n|tinder fungus; [informal] boor
hátvéd|n|defender; full back
házvezetőnő|n|housekeeper
láncszem|n|link (of a chain)
láma|n|llama; lama
boszorkányság|n|witchcraft
háborúzik|v|to wage war {valakivel/valaki ellen}
dobos|n|drummer
bánatos|adj|sorrowful
varangy|n|toad
dzsinn|n|genie
labirintus|n|labyrinth; maze
lovasság|n|cavalry
gondolkodó|n|thinker
játszódik|v|to be set (of a story) {valahol}
szénakazal|n|haystack
másféle|adj|of another kind
kiadós|adj|substantial; hearty
kitörés|n|eruption; outbreak; outburst
gyakorlatias|adj|practical
rózsás|adj|rosy
csökönyös|adj|obstinate
féktelen|adj|unbridled
biopszia|n|biopsy
molesztál|v|to molest; to pester
komplikált|adj|complicated
komplikál|v|to complicate
korong|n|disc; puck; potter's wheel
perzsa|adj|Persian
propaganda|n|propaganda
gyanakvó|adj|suspicious; distrustful
stand|n|stall; stand
vigyor|n|grin
összehangolt|adj|coordinated
pajkos|adj|playful
zongorista|n|pianist
szexista|adj|sexist
őszentsége|n|His Holiness
vádalku|n|plea bargain
villámcsapás|n|lightning strike
icipici|adj|teeny-weeny
iszákos|adj|given to drink
takarítónő|n|cleaner (a woman)
furcsaság|n|oddity
kiköt|v|to moor; to stipulate; to end up {valahol}
töltet|n|charge (explosive); filling
kémkedés|n|spying
koszorúslány|n|bridesmaid
anyajegy|n|birthmark; mole
egészségtelen|adj|unhealthy
dáma|n|lady; queen (in cards); draughts; checkers
álmodozó|adj|dreamy
igazít|v|to adjust {valamit, valamihez}
visszamenőleg|adv|retroactively
tapasztalatlan|adj|inexperienced
elpusztítás|n|destruction
szétválik|v|to separate; to split up
kan|n|male (dog or pig)
őrangyal|n|guardian angel
morbid|adj|morbid
köszike|interj|[informal] thanks
szülemény|n|figment; product
beugró|n|[informal] entry fee; alcove
gyűjtő|n|collector
elrablás|n|abduction
tökfilkó|n|[informal] nitwit
égető|adj|burning; urgent
tanulság|n|lesson; moral
vitorla|n|sail
löket|n|push; boost
szemétség|n|[informal] dirty trick
szabotázs|n|sabotage
ejtőernyős|n|parachutist; paratrooper
rátámad|v|to attack {valakire}
beleavatkozik|v|to interfere {valamibe}
védőügyvéd|n|defence lawyer
diszkó|n|disco
oldalas|n|spare ribs
megzsarol|v|to blackmail {valakit, valamivel}
bíbor|adj|crimson; purple
méltatlan|adj|unworthy {valakihez/valamire}; undeserved
tejes|adj|with milk
mappa|n|folder
kehely|n|chalice; goblet
becses|adj|precious; esteemed
távcső|n|binoculars; telescope
mindamellett|adv|nevertheless
aranybánya|n|gold mine
ranglétra|n|career ladder
mechanikus|adj|mechanical
suttogó|adj|whispering
előjáték|n|prelude; foreplay
feltámadás|n|resurrection
olyasvalami|pron|something (of a kind)
csirkés|adj|with chicken
rágondol|v|to think of {valakire/valamire}
húsevő|adj|carnivorous
megváltó|n|redeemer; saviour
libabőrös|adj|having goose bumps
paranormális|adj|paranormal
örökkön|adv|for ever
levegőzik|v|to get some air
géniusz|n|genius
szusi|n|sushi
megvárat|v|to keep waiting
gázos|adj|gas-fired; [informal] dodgy
kificamodik|v|to be dislocated
vonzalom|n|attraction; affection
intellektuális|adj|intellectual
bakancs|n|boot (laced)
gang|n|open corridor (round a courtyard)
rút|adj|ugly
atléta|n|athlete; vest
újjászületik|v|to be reborn
erkölcsös|adj|moral; virtuous
lehetetlenség|n|impossibility
bibi|n|[informal] boo-boo; [informal] snag
buja|adj|lush; lustful
gondolatolvasó|n|mind reader
megrohad|v|to rot
kampó|n|hook
kegy|n|favour; grace
kiszolgálás|n|service (to customers)
bús|adj|sorrowful
harapós|adj|biting; snappish
hazafias|adj|patriotic
hám|n|harness; epithelium
elkényeztetett|adj|spoilt
elkényeztet|v|to spoil (a child)
felborul|v|to overturn; to be upset (of plans)
óvakodik|v|to beware {valakitől/valamitől}
asztmás|adj|asthmatic
lejtő|n|slope
kiscica|n|kitten
díjnyertes|adj|prize-winning
molekula|n|molecule
köteg|n|bundle
agyafúrt|adj|cunning
koffein|n|caffeine
építő|adj|constructive; building
nagylány|n|big girl
egyazon|pron|one and the same
bubi|n|jack (in cards); [informal] bubble
holdkóros|adj|sleepwalking; moonstruck
késztetés|n|urge
tanúvallomás|n|testimony
nyugosztal|v|to give rest to (of God)
hipnózis|n|hypnosis
becstelen|adj|dishonourable
apaság|n|fatherhood; paternity
külügy|n|foreign affairs
dulakodás|n|scuffle
kopogás|n|knocking
hanyatt|adv|on one's back
tüstént|adv|[formal] at once
orvostudomány|n|medical science
kiszállás|n|getting out; call-out
ahány|pron|as many as
krikett|n|cricket (the game)
építészet|n|architecture
kezes|n|guarantor
virul|v|to flourish
elszív|v|to smoke (a cigarette); to draw off
parázik|v|[informal] to freak out
csődtömeg|n|bankrupt's estate; [informal] wreck
találó|adj|apt
párosul|v|to be coupled {valamivel}
összeillik|v|to go together {valamivel}
megszállottság|n|obsession
pokróc|n|blanket (coarse)
visszacsinál|v|to undo
olajos|adj|oily
röpke|adj|fleeting
nuku|pron|[informal] zilch
tisztátalan|adj|unclean
fürdés|n|bathing; bath
mihaszna|adj|good-for-nothing
függeszt|v|to hang (something) {valamit, valamire}
befutó|n|finish (of a race); winner
elégtétel|n|satisfaction; amends
előzmény|n|antecedent; background
magafajta|adj|of your kind; of his kind
tanulságos|adj|instructive
előkerít|v|to find; to produce
fafej|n|[informal] blockhead
jószág|n|livestock; animal
jelentkezés|n|application; signing up
helybéli|adj|local
állomásozik|v|to be stationed {valahol}
átutazó|adj|passing through; transit
elgondolkozik|v|to reflect {valamin}
őrszem|n|sentry
veranda|n|veranda
titkolózás|n|secrecy
csaó|interj|[informal] ciao
rizikó|n|risk
semmis|adj|null and void
főorvos|n|consultant; chief physician
kétmillió|num|two million
fegyház|n|high-security prison
időpazarlás|n|waste of time
rubin|n|ruby
bepakol|v|to pack {valamit, valamibe}
pszichés|adj|psychological
bűzös|adj|stinking
megemészt|v|to digest
gyógyíthatatlan|adj|incurable
márki|n|marquis
formájú|adj|-shaped
megnövekedik|v|to increase
stabilizálódik|v|to stabilise; to stabilize
egyféleképpen|adv|in one way
szenilis|adj|senile
valamelyest|adv|somewhat
téveszt|v|to make a mistake; to miss (a target)
kellően|adv|sufficiently
rohanás|n|rush
elgondolkodtat|v|to make one think
duzzanat|n|swelling
hóvihar|n|snowstorm
`;
