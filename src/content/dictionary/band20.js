export default `
brandy|n|brandy
üstökös|n|comet
horzsolás|n|graze
verés|n|beating
üzemel|v|to operate; to be in service
atombomba|n|atomic bomb
megfékez|v|to curb; to bring under control
megfoszt|v|to deprive {valakit, valamitől}
lelassul|v|to slow down
fergeteges|adj|tremendous; stormy
háromezer|num|three thousand
kretén|n|[vulgar] cretin
váltás|n|change; shift
kötődés|n|attachment; bond
popcorn|n|popcorn
ropogós|adj|crisp; crunchy
visszhang|n|echo; response
kifele|adv|[informal] outwards
függőleges|adj|vertical
írott|adj|written
kínzó|adj|agonising
nemhogy|conj|far from; let alone
húr|n|string (of an instrument)
szérum|n|serum
érintés|n|touch
vagány|adj|[informal] gutsy; [informal] cool
diktátor|n|dictator
pszichiátriai|adj|psychiatric
megküzd|v|to fight it out {valakivel}; to cope {valamivel}
sietség|n|hurry
felfoghatatlan|adj|incomprehensible
rémült|adj|terrified
dehogyisnem|interj|of course (contradicting a negative)
tartózkodó|adj|reserved; staying {valahol}
nehézkes|adj|cumbersome
összetűzés|n|clash
apokalipszis|n|apocalypse
thai|adj|Thai
nyomor|n|misery; destitution
kosz|n|dirt
fejt|v|to solve (a puzzle); to shell; to mine
nyál|n|saliva
vadon|n|wilderness
baszakodik|v|[vulgar] to fuck around
megnyugvás|n|relief; peace of mind
műsorvezető|n|presenter; host (of a programme)
életképes|adj|viable
centis|adj|[informal] of … centimetres
ritkaság|n|rarity
szexis|adj|[informal] sexy
megkérdőjelezhető|adj|questionable
feltevés|n|assumption
főhadnagy|n|first lieutenant
rángat|v|to tug at
szenzáció|n|sensation
kihat|v|to affect {valamire}
sherry|n|sherry
zsoldos|n|mercenary
próbaidő|n|probation; trial period
hugi|n|[informal] little sister
megszív|v|to suck; [informal] to come off badly
visszaszámlálás|n|countdown
lepel|n|shroud; veil
bűnösség|n|guilt
keselyű|n|vulture
artéria|n|artery
szakterület|n|field (of expertise)
sugárzó|adj|radiant; radioactive
csöndes|adj|quiet
idefelé|adv|on the way here
cserediák|n|exchange student
felelőtlenség|n|irresponsibility
tomboló|adj|raging
agyrázkódás|n|concussion
besúgó|n|informer
megóv|v|to protect {valakit, valamitől}
torpedó|n|torpedo
utalás|n|reference; hint; transfer (of money)
elöljáró|n|superior; preposition
produkció|n|production; performance
erőtlen|adj|feeble
rohangál|v|to run about
kimenet|n|output; exit
kanos|adj|[vulgar] horny
mágus|n|magician
feles|n|[informal] shot (of spirits)
agyvérzés|n|stroke (in the brain)
idegesség|n|nervousness
megfertőződik|v|to become infected {valamivel}
mindhárman|pron|all three (people)
ötvenezer|num|fifty thousand
megbánás|n|remorse
odahaza|adv|at home; back home
nagymester|n|grandmaster
szervező|n|organiser; organizer
príma|adj|[informal] first-rate
változatosság|n|variety
belügyminiszter|n|interior minister
énekesnő|n|singer (a woman)
újfent|adv|[formal] once again
infúzió|n|drip; infusion
vérontás|n|bloodshed
viola|n|stock (the flower); viol
gátol|v|to hinder {valakit, valamiben}
esküdt|n|juror
puhány|n|[informal] wimp
fogyatékos|adj|disabled (fogyatékossággal élő is more polite)
törvényszék|n|regional court; tribunal
grófnő|n|countess
fiatalos|adj|youthful
ama|pron|[formal] that
elcsábít|v|to seduce; to lure away
kamara|n|chamber (of a profession)
kiszárad|v|to dry out
mondandó|n|what one has to say
elfeledkezik|v|to forget about {valakiről/valamiről}
magyarázkodik|v|to make excuses
íjász|n|archer
balfasz|n|[vulgar] useless idiot
jenki|n|Yankee
helyreállít|v|to restore
közösülés|n|sexual intercourse
szélesség|n|width; latitude
humorérzék|n|sense of humour
jóformán|adv|practically
cinikus|adj|cynical
vidámság|n|cheerfulness
vérdíj|n|bounty
puff|interj|bang
vendéglátás|n|hospitality; catering
ropi|n|pretzel stick
káprázatos|adj|dazzling
igazságtalanság|n|injustice
gyönyör|n|delight; pleasure
lidérc|n|nightmare spirit; will-o'-the-wisp
nélkülöz|v|to do without; to live in want
tisztító|n|dry cleaner's; cleaner (a product)
károsodás|n|damage; impairment
öntelt|adj|conceited
gyakorlott|adj|experienced {valamiben}
húszezer|num|twenty thousand
csajos|adj|[informal] girly
lángoló|adj|flaming
hangposta|n|voicemail
kocsikázik|v|to go for a drive
okostojás|n|[informal] smart alec
visszanyer|v|to regain
eldobható|adj|disposable
mérhető|adj|measurable; comparable {valamihez}
rezidens|n|junior doctor; resident
uraság|n|[dated] squire; [dated] lordship
hazudozó|n|liar
holdfény|n|moonlight
szétlő|v|to shoot to pieces
fizetség|n|payment; reward
döntetlen|n|draw; tie (in sport)
platina|n|platinum
igazgatónő|n|headmistress; director (a woman)
féltékenység|n|jealousy
dörgés|n|thunder; rumble
hormon|n|hormone
tofu|n|tofu
ellazul|v|to relax
babér|n|laurel; bay
elnyomás|n|oppression
másmilyen|adj|different; of another kind
hozzáfűz|v|to add (a comment) {valamit, valamihez}
visszafog|v|to hold back; to restrain
ajánlás|n|recommendation; dedication
füves|adj|grassy
vétkes|adj|guilty {valamiben}
időtöltés|n|pastime
mániákus|adj|maniacal; obsessive
szétválaszt|v|to separate
alperes|n|defendant (in a civil case)
alábecsül|v|to underestimate
vérnyom|n|trace of blood
rettegés|n|dread
szobafogság|n|being grounded
gyógyír|n|remedy; balm
becs|n|esteem; worth
megjósol|v|to predict
felettébb|adv|[formal] exceedingly
organizmus|n|organism
áramlat|n|current; trend
homály|n|gloom; obscurity
temérdek|num|countless; a vast amount of
rögtönzött|adj|improvised
erőszakol|v|to force
fecseg|v|to chatter
méltóságos|adj|[dated] right honourable
pártatlan|adj|impartial
gyógyítható|adj|curable
feltámad|v|to rise from the dead; to spring up (of wind)
csábítás|n|temptation; seduction
megszegés|n|breach
búvóhely|n|hiding place
elsőszülött|adj|first-born
hatan|num|six (people)
határos|adj|bordering {valamivel}
skorpió|n|scorpion
ügyosztály|n|department
áthatolhatatlan|adj|impenetrable
csomagolás|n|packaging; packing
körülvevő|adj|surrounding
dűlő|n|field; slope of a vineyard
gyeplő|n|rein
megadás|n|surrender; granting
tiszteletreméltó|adj|respectable; honourable
les|n|ambush; offside
eszkimó|n|Eskimo
graffiti|n|graffiti
szanitéc|n|army medic
abszolúte|adv|[informal] absolutely
tiszteletre méltó|phr|respectable
izgi|adj|[informal] exciting
szekta|n|sect
számlál|v|to count; to number
hallatán|postp|on hearing
megkerül|v|to go round; to evade; to turn up (of something lost)
ego|n|ego
inas|n|apprentice; manservant
vegyület|n|compound (chemical)
musical|n|musical
gárda|n|guard; team
érződik|v|to be felt
kapitalizmus|n|capitalism
tornádó|n|tornado
égvilágon|adv|in the whole world
leszakad|v|to come off; to collapse; to fall behind
végigcsinál|v|to go through with
szintetikus|adj|synthetic
dióhéj|n|nutshell
vakációzik|v|to be on holiday
eszelős|adj|crazed
összpontosít|v|to concentrate {valamire}
felvilágosítás|n|information; sex education
kaotikus|adj|chaotic
célzás|n|hint; aiming
eligazítás|n|briefing
jeladó|n|transmitter; beacon
kassza|n|till; checkout
szopás|n|[vulgar] blow job
panda|n|panda
elterelés|n|diversion
elutasító|adj|dismissive; negative (of a decision)
kapocs|n|clasp; link
gazfickó|n|rogue
fegyverszünet|n|ceasefire; armistice
terror|n|terror
varázsige|n|spell; incantation
kezdetleges|adj|rudimentary
életfogytiglan|adv|for life
mikroszkopikus|adj|microscopic
iszonyatos|adj|horrific
robbanóanyag|n|explosive
toxikus|adj|toxic
terminál|n|terminal
várt|adj|expected
tanszék|n|department (of a university)
elhallgattat|v|to silence
láthatólag|adv|apparently
tripla|adj|triple
sláger|n|hit (a song)
professzionális|adj|professional
kaliber|n|calibre
homoszexuális|adj|homosexual
különlegesség|n|speciality; peculiarity
hüvelykujj|n|thumb
betelik|v|to fill up; to have enough {valamivel}
fegyenc|n|convict
dugig|adv|chock-full
államtitkár|n|state secretary
lezajlik|v|to take place; to pass off
emelkedő|n|slope; rise
csináltat|v|to have made; to have done
hoki|n|[informal] hockey
flancos|adj|[informal] fancy
főiskolás|n|college student
elektromosság|n|electricity
kezelhetetlen|adj|unmanageable
szmoking|n|dinner jacket; tuxedo
küldés|n|sending
specialitás|n|speciality; specialty
objektum|n|object; facility
szépséges|adj|lovely
köztes|adj|intermediate
dada|n|nanny
erotikus|adj|erotic
újrakezdés|n|fresh start
dobozos|adj|boxed; canned
meteor|n|meteor
előáll|v|to come forward {valamivel}; to arise
díva|n|diva
diszkrimináció|n|discrimination
zsarnok|n|tyrant
teória|n|theory
fajul|v|to degenerate {valamivé}
kiterjedt|adj|extensive
afroamerikai|adj|African American
plátói|adj|platonic
rituálé|n|ritual
ellátmány|n|supplies
kíméletlen|adj|ruthless
hírszerző|n|intelligence officer
átalakítás|n|conversion; remodelling
lyukas|adj|with a hole in it; decayed (of a tooth)
osztályelső|n|top of the class
húsos|adj|meaty; fleshy
nehezít|v|to make harder
gorilla|n|gorilla
szónok|n|orator; speaker
koncepció|n|concept; plan
etnikai|adj|ethnic
fennálló|adj|existing; outstanding (of a debt)
ösztöndíjas|n|scholarship holder
leküzd|v|to overcome
kilövés|n|launch (of a rocket)
milliószor|adv|a million times
eltávozik|v|[formal] to depart; [formal] to pass away
kimászik|v|to climb out {valamiből}
fanatikus|adj|fanatical
tisztesség|n|honesty; honour
visszatekint|v|to look back {valamire}
hangnem|n|tone; key (in music)
oldódik|v|to dissolve; to loosen up
veleszületett|adj|innate; congenital
észbontó|adj|mind-blowing
csóró|adj|[informal] broke
éretlen|adj|unripe; immature
világűr|n|outer space
léggömb|n|balloon
másodperces|adj|lasting … seconds
balfék|n|[informal] bungler
robbanószer|n|explosive
szindróma|n|syndrome
szadista|n|sadist
görény|n|polecat; [informal] skunk
fővezér|n|commander-in-chief
utálatos|adj|loathsome
előítélet|n|prejudice
alga|n|algae
ebédszünet|n|lunch break
finálé|n|finale
konyak|n|cognac; brandy
környezetbarát|adj|environmentally friendly
felépítés|n|structure; construction
iparág|n|industry (a branch)
csúcspont|n|peak; climax
tág|adj|wide; broad
ismétlés|n|repetition; revision; repeat
ezenfelül|adv|in addition
léc|n|slat; bar (in jumping); ski
specializálódik|v|to specialise {valamire}; to specialize {valamire}
védettség|n|immunity; protected status
koncentrációs|adj|concentration
személyleírás|n|description (of a person)
morcos|adj|grumpy
kolónia|n|colony
munkaerő|n|workforce; labour
fenntartás|n|reservation (a doubt); maintenance
galiba|n|[informal] trouble
visszaesik|v|to fall back; to relapse
szkenner|n|scanner
nyomós|adj|weighty (of a reason)
megkedvel|v|to come to like
rálő|v|to shoot at {valakire/valamire}
ondó|n|semen
megvisel|v|to take a toll on
önelégült|adj|smug
bűbáj|n|charm; spell
kezdődő|adj|beginning; incipient
átlósan|adv|diagonally
nagykereskedelmi|adj|wholesale
elvárható|adj|to be expected {valakitől}
releváns|adj|relevant
neurológiai|adj|neurological
elrejtőzik|v|to hide {valaki elől}
sorakozó|n|line-up; roll call
tuskó|n|stump; [informal] boor
társalgó|n|lounge
heg|n|scar
álszent|adj|hypocritical; sanctimonious
becsszó|n|[informal] word of honour
miniatűr|adj|miniature
lepusztul|v|to become run-down; to erode
hájas|adj|fat; flabby
hess|interj|shoo
színtiszta|adj|pure; sheer
traktor|n|tractor
álmatlanság|n|insomnia
etika|n|ethics
eszes|adj|clever
ámde|conj|[formal] but; [formal] yet
buktat|v|to fail (a student); to trip up
bajkeverő|n|troublemaker
tűzharc|n|shoot-out
fedezet|n|cover (financial); collateral
kimerültség|n|exhaustion
belezúg|v|[informal] to fall for {valakibe}
kódex|n|codex; code (of rules)
képmutatás|n|hypocrisy
kiküld|v|to send out {valahova}
hárítás|n|parry; deflection
narkós|n|[informal] junkie
közbelép|v|to intervene
kicsinyes|adj|petty
préda|n|prey
póz|n|pose
bátyus|n|[informal] big brother
kilogramm|n|kilogram
tangó|n|tango
migrén|n|migraine
melózik|v|[informal] to work
eltökélt|adj|determined
leválik|v|to come off {valamiről}
házasságtörés|n|adultery
szleng|n|slang
nosztalgia|n|nostalgia
terjedés|n|spread
félő|adj|to be feared
kóser|adj|kosher
könnyít|v|to make easier {valamin}
bandatag|n|gang member
raktér|n|cargo hold
négyzetméter|n|square metre; square meter
peres|adj|in litigation; disputed
lerendez|v|[informal] to sort out
hűtlenség|n|infidelity
ügylet|n|transaction
hajdani|adj|former; of old
kimenő|adj|outgoing
haderő|n|armed forces
hetvenes|adj|number seventy; in one's seventies; the seventies (with évek)
fórum|n|forum
bizalmatlan|adj|distrustful {valakivel szemben/valaki iránt}
hányad|n|proportion; share
részecske|n|particle
behajt|v|to drive in {valahova}; to collect (a debt); to fold in
máshogyan|adv|differently
iga|n|yoke
lovagias|adj|chivalrous
póni|n|pony
mentés|n|rescue; saving (a file)
elégséges|adj|sufficient; pass (the school mark)
rámenős|adj|pushy
túljut|v|to get past {valamin}
kopp|interj|knock
képmutató|adj|hypocritical
tölgyfa|n|oak tree
töredék|n|fragment; fraction
távolodik|v|to move away {valakitől/valamitől}
idegbeteg|adj|neurotic
sérülékeny|adj|vulnerable
építmény|n|structure; building
kimagasló|adj|outstanding
felismerhető|adj|recognisable
világbajnokság|n|world championship
bizonyítható|adj|provable
rejlő|adj|hidden {valamiben}; inherent {valamiben}
engedelmesség|n|obedience
nagyfőnök|n|[informal] big boss
blokád|n|blockade
hajdan|adv|in olden days
letöltés|n|download
kegyvesztett|adj|fallen from favour
szabványos|adj|standard
kiszámítható|adj|predictable
megítélés|n|judgement; assessment
vezetékes|adj|wired; landline; piped
zuhanyzó|n|shower (the place)
megbocsáthatatlan|adj|unforgivable
becsapódás|n|impact
helyesel|v|to approve of
inspirál|v|to inspire {valakit, valamire}
vadiúj|adj|[informal] brand new
visszaeső|n|repeat offender
ösztönzés|n|encouragement; incentive
brutalitás|n|brutality
termelés|n|production
általi|adj|by (done by)
terrortámadás|n|terrorist attack
kegyetlenség|n|cruelty
leukémia|n|leukaemia; leukemia
idejétmúlt|adj|outdated
határvonal|n|boundary line
tündöklő|adj|radiant
megkeseredik|v|to become bitter
kirakat|n|shop window
csapódik|v|to slam {valaminek}; to tag along {valakihez}
komplikáció|n|complication
betolakodó|n|intruder
szánalom|n|pity
konvoj|n|convoy
civilizált|adj|civilised; civilized
ámulat|n|amazement
hamisító|n|forger
csonka|adj|mutilated; incomplete
kihalás|n|extinction
prototípus|n|prototype
amott|adv|over there
faktor|n|factor
hidraulikus|adj|hydraulic
létrehozás|n|creation
gyorshajtás|n|speeding
negyedszer|adv|for the fourth time
borító|n|cover (of a book)
honfitárs|n|compatriot
elhivatott|adj|dedicated
plazma|n|plasma
szürreális|adj|surreal
kormányzás|n|governing; steering
mutatvány|n|stunt; act (in a show)
azonosul|v|to identify {valakivel/valamivel}
osztályterem|n|classroom
hivatott|adj|meant {-ni}; qualified {valamire}
amekkora|pron|as big as
bányászat|n|mining
kiszemelt|adj|chosen; singled out
púp|n|hump; bump
hallucináció|n|hallucination
sajtburger|n|cheeseburger
prezentáció|n|presentation
érzékenység|n|sensitivity
rövidlátó|adj|short-sighted; nearsighted
grafikus|n|graphic artist
elővigyázatosság|n|precaution
tekintély|n|authority; prestige
spártai|adj|spartan
drogfüggő|n|drug addict
üresség|n|emptiness
vezérlő|n|controller
ügyvédnő|n|lawyer (a woman)
letelik|v|to be up (of time)
idebenn|adv|in here
időgép|n|time machine
rendszámtábla|n|number plate; license plate
jósol|v|to predict; to tell fortunes
fogda|n|lock-up; cell
kimenetel|n|outcome
főszerkesztő|n|editor-in-chief
lefejez|v|to behead
fenntartható|adj|sustainable
lámpás|n|lantern
adódó|adj|arising {valamiből}
kimerítő|adj|exhausting; exhaustive
henger|n|cylinder; roller
kárpótlás|n|compensation
kedély|n|temper; spirits
irgalmas|adj|merciful
ereklye|n|relic
aláás|v|to undermine
kárhozat|n|damnation
`;
