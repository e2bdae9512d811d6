export default `
villanykörte|n|light bulb
összetéveszt|v|to mistake (one for another) {valakit/valamit, valakivel/valamivel}
megszárad|v|to dry out
dolgozószoba|n|study (the room)
kellemetlenség|n|inconvenience; unpleasantness
mutáns|n|mutant
osztálytárs|n|classmate
kiönt|v|to pour out; to spill
butáskodik|v|to be silly
gong|n|gong
gyógyulás|n|recovery; healing
ortodox|adj|Orthodox
beér|v|to arrive (in time) {valahova}; to catch up with {valakit}; to make do {valamivel}
töltés|n|charging; filling; embankment
postaláda|n|letterbox; mailbox
kiszámol|v|to work out; to calculate
megpillant|v|to catch a glimpse of
enyhít|v|to ease; to relieve
diktatúra|n|dictatorship
őz|n|roe deer
átküld|v|to send over {valamit, valakinek}
rajt|n|start (of a race)
elősegít|v|to promote; to facilitate
letagad|v|to deny (falsely)
náthás|adj|having a cold
röplabda|n|volleyball
nyílás|n|opening; gap
intelligencia|n|intelligence
bekap|v|to gobble up; to have a bite of
simogat|v|to stroke
szomjazik|v|to thirst
elhanyagol|v|to neglect
zápor|n|shower (of rain)
haldokló|adj|dying
cici|n|[informal] boob
hajnalodik|v|to dawn
levon|v|to deduct {valamit, valamiből}; to draw (a conclusion)
cukrász|n|pastry cook
gyerekszoba|n|children's room
megsül|v|to get baked; to get roasted
rágyújt|v|to light up (a cigarette)
termeszt|v|to grow (plants)
kilincs|n|door handle
kommandós|n|commando
végigmegy|v|to go all the way along {valamin}
kicsinál|v|[informal] to do in; [informal] to wear out
üldöző|n|pursuer
sóz|v|to salt
rokonság|n|relatives; kinship
leszúr|v|to stab to death; [informal] to tell off
tolat|v|to reverse (a vehicle)
odatesz|v|to put there
apró|n|small change
fúj|interj|yuck
nézelődik|v|to look around; to browse
őröl|v|to mill; to grind
milliméter|n|millimetre
szalámi|n|salami
tizenkilenc|num|nineteen
kubai|adj|Cuban
fej|v|to milk
rendetlenség|n|mess; disorder
beüt|v|to bang (a part of the body); to key in; [informal] to be a hit
átugrik|v|to jump over; to skip; to pop over
magyar|n|Hungarian (the person or the language)
kilós|adj|weighing … kilos
mozgó|adj|moving; mobile
jegyző|n|town clerk; chief administrator
informatika|n|information technology
hidegvér|n|composure; coolness
extrém|adj|extreme
fonál|n|yarn; thread
hopp|interj|oops; hop
éltet|v|to keep alive; to cheer
tengerészgyalogos|n|marine
aprócska|adj|tiny
túltesz|v|to outdo {valakin}; to get over (with magát) {valamin}
mészárlás|n|massacre
negyed|n|quarter; district
idehallgat|v|to listen here
szépfiú|n|pretty boy
tengeralattjáró|n|submarine
túlvilág|n|the next world; afterlife
skála|n|scale; range
radar|n|radar
könyvelés|n|bookkeeping; accounts
felszed|v|to pick up; [informal] to put on (weight)
szakítás|n|break-up
megölet|v|to have killed
spirituális|adj|spiritual
morális|adj|moral
megállás|n|stopping; stop
beszorul|v|to get stuck {valahova}
fősuli|n|[informal] college
tisztességtelen|adj|dishonest; unfair
diszkrét|adj|discreet
hippi|n|hippie
homár|n|lobster
nagydarab|adj|burly; hefty
tervező|n|designer; planner
fájdalomcsillapító|n|painkiller
kapitányság|n|police headquarters
körül|prefix|round (körülnéz)
sodor|n|current (of a river)
összekötő|adj|connecting
szitu|n|[informal] situation
fegyvertelen|adj|unarmed
adrenalin|n|adrenaline
figyelmeztető|adj|warning
kén|n|sulphur; sulfur
marihuána|n|marijuana
megtörik|v|to break (under strain); to be refracted
nevelés|n|upbringing; education
kikészít|v|to lay out ready; [informal] to wear out
mérhetetlen|adj|immense; immeasurable
bántalmaz|v|to abuse; to assault
törvényszéki|adj|forensic; court
nindzsa|n|ninja
felderítés|n|reconnaissance; detection
karóra|n|wristwatch
ocsmány|adj|hideous; foul
elektromágneses|adj|electromagnetic
forgó|adj|rotating; revolving
zsarolás|n|blackmail
kimerült|adj|exhausted
odafönt|adv|up there
kutyus|n|[informal] doggy
szégyenlős|adj|shy; bashful
lankad|v|to flag; to droop
ráta|n|rate
zsugorodik|v|to shrink
bíboros|n|cardinal
hacker|n|hacker
erősség|n|strength; strong point
öten|num|five (people)
járulékos|adj|additional; collateral
összehangol|v|to coordinate {valamit, valamivel}
meneszt|v|to dismiss; to dispatch
bűnbak|n|scapegoat
ősz|adj|grey-haired
bónusz|n|bonus
blues|n|blues (music)
kilét|n|identity (who someone is)
lézer|n|laser
bábu|n|puppet; dummy; piece (in a board game)
harmad|num|third (the fraction)
emögött|adv|behind this
veszik|v|to be lost; to perish
természetfeletti|adj|supernatural
szurkoló|n|supporter; fan
vakmerő|adj|daring; reckless
morfium|n|morphine
gála|n|gala
zavarodott|adj|confused; deranged
büntető|adj|penal; criminal (of law)
lakótárs|n|flatmate; roommate
buddhista|adj|Buddhist
tizenkettedik|num|twelfth
huszonhárom|num|twenty-three
megbocsátás|n|forgiveness
dékán|n|dean
mindenhova|adv|to everywhere
balek|n|[informal] sucker
beleszólás|n|say (in a matter)
szívat|v|[informal] to wind up; [informal] to give a hard time
letép|v|to tear off {valamit, valamiről}; to pick (a flower)
látnok|n|seer; visionary
beszari|adj|[vulgar] cowardly
botrányos|adj|scandalous
bunker|n|bunker
lotyó|n|[vulgar] slut
gyilkolás|n|killing
hasztalan|adj|useless; futile
mázlista|n|[informal] lucky devil
sík|adj|flat; level
esélyes|adj|likely to win; having a good chance {valamire}
eszmélet|n|consciousness
primitív|adj|primitive
paróka|n|wig
mered|v|to stare {valakire/valamire}; to jut
kérdezget|v|to keep asking
kliens|n|client
drón|n|drone
hapsi|n|[informal] bloke; [informal] guy
reggeli|adj|morning
ebédidő|n|lunchtime
tetkó|n|[informal] tattoo
alakulat|n|unit (military); formation
átjut|v|to get across {valamin}; to get through {valamin}
honnét|adv|from where
legyőzhetetlen|adj|invincible
hindu|adj|Hindu
eltervez|v|to plan out
zuhanyzik|v|to have a shower
here|n|testicle; drone (bee)
hotelszoba|n|hotel room
öregedik|v|to grow old
lesújt|v|to strike down {valakire/valamire}; to dismay
fagyi|n|[informal] ice cream
puccos|adj|[informal] posh; [informal] fancy
működőképes|adj|in working order; workable
fulladás|n|suffocation; drowning
undok|adj|nasty
nőszemély|n|female (disparaging)
végtére|adv|after all
bepánikol|v|[informal] to panic
dinamit|n|dynamite
horror|n|horror (the genre)
embertelen|adj|inhuman
kockázik|v|to play dice
megparancsol|v|to order {valakinek, valamit}; to command {valakinek, valamit}
vakcina|n|vaccine
gondoskodó|adj|caring
bokszoló|n|boxer
zavargás|n|riot; unrest
kitép|v|to tear out {valamit, valamiből}
melegség|n|warmth
luk|n|hole
kiment|v|to rescue (from somewhere); to excuse
vérminta|n|blood sample
világhírű|adj|world-famous
külföldi|n|foreigner
detektív|n|detective
jófiú|n|good guy
drágaság|n|high prices; [informal] darling
eljár|v|to go regularly {valahova}; to act (in a matter); to pass (of time)
lak|n|[dated] dwelling
csapos|n|bartender
korcs|n|mongrel
brigád|n|work team; brigade
védő|n|defender; defence counsel
kézikönyv|n|handbook; manual
érintő|adj|affecting; concerning
lehangoló|adj|depressing
elszigetelt|adj|isolated
mélység|n|depth
huligán|n|hooligan
ennyien|adv|this many (people)
lefuttat|v|to run (a program or test)
abortusz|n|abortion
olvasó|n|reader
stresszes|adj|stressful; stressed
drasztikus|adj|drastic
terapeuta|n|therapist
mulatás|n|merrymaking
kirendel|v|to appoint (officially); to send out
megértő|adj|understanding {valakivel}; sympathetic
komornyik|n|butler
önfejű|adj|headstrong
kielégít|v|to satisfy
röhejes|adj|[informal] ridiculous
jószívű|adj|kind-hearted; generous
induló|n|march (music); entrant
megrémít|v|to terrify
ártatlanság|n|innocence
érzékelő|n|sensor
tévés|adj|television
vonás|n|feature; trait; stroke (of a pen)
ringyó|n|[vulgar] whore
utód|n|successor; offspring
ukrán|n|Ukrainian (the language, or a person)
irtó|adv|[informal] awfully
román|n|Romanian (the language, or a person)
ajjaj|interj|oh dear
életjel|n|sign of life
póker|n|poker (the game)
egzotikus|adj|exotic
aggódó|adj|worried; anxious
radioaktív|adj|radioactive
feltűnés|n|stir; sensation; appearance
kapzsi|adj|greedy
feldühít|v|to enrage
hisz|conj|since; after all (short for hiszen)
beleegyezés|n|consent
bevándorló|n|immigrant
megértés|n|understanding; comprehension
küldött|n|delegate
nyerés|n|winning
titoktartás|n|confidentiality; secrecy
egyenruhás|adj|uniformed
poros|adj|dusty
magzat|n|foetus; fetus
tószt|n|toast (a speech)
pestis|n|plague
aszpirin|n|aspirin
fasiszta|adj|fascist
átesik|v|to undergo {valamin}; to fall over {valamin}
távirat|n|telegram
emlős|n|mammal
erkölcstelen|adj|immoral
arcátlan|adj|impudent
trükkös|adj|tricky
némileg|adv|somewhat
zsűri|n|jury (of a contest)
zéró|num|zero
butus|adj|[informal] silly (fondly)
misztikus|adj|mystical
folytán|postp|[formal] owing to; [formal] as a result of
köztudottan|adv|as is well known
félre|prefix|aside; wrongly (félretesz, félreért)
fater|n|[informal] dad; [informal] old man
magánnyomozó|n|private detective
agyal|v|[informal] to rack one's brains {valamin}
buzgó|adj|zealous; eager
golyóálló|adj|bulletproof
hordágy|n|stretcher
western|n|western (a film)
találka|n|rendezvous
poloska|n|bedbug; bug (for listening)
beperel|v|to sue {valakit, valamiért}
megváltás|n|redemption; salvation
érzelgős|adj|sentimental
mész|n|lime (the mineral)
korom|n|soot
hemzseg|v|to swarm {valamitől}; to teem {valamitől}
mulatságos|adj|amusing
sperma|n|sperm
házkutatás|n|house search
szituáció|n|situation
végig|prefix|through to the end (végigolvas)
dadus|n|nanny
hamisítvány|n|forgery; fake
exkluzív|adj|exclusive
strici|n|[vulgar] pimp
egyvalami|pron|one thing
félmillió|num|half a million
told|v|to lengthen; to add on
szerb|n|Serbian (the language, or a person)
gonoszság|n|wickedness; evil
hányás|n|vomiting; vomit
vadul|v|to go wild
őslakos|n|native; indigenous inhabitant
felvételi|n|entrance exam
kiiktat|v|to eliminate; to disable
hosszas|adj|lengthy
szentély|n|sanctuary; shrine
darabka|n|little piece
felszív|v|to absorb; to suck up
fehérje|n|protein; egg white
ing|v|to sway; to wobble
robbantás|n|bombing; blasting
visszataszító|adj|repulsive
pusztulás|n|destruction; decay
telefonos|adj|telephone; by phone
dicső|adj|glorious
viking|n|Viking
lázad|v|to rebel {valaki ellen/valami ellen}
árad|v|to flood; to stream
nyugis|adj|[informal] calm; [informal] laid-back
meglesz|v|to be done; to turn up
tízórai|n|mid-morning snack
nemz|v|to beget
tönkremegy|v|to be ruined; to go bankrupt
éled|v|to revive
ének|n|song; singing
viszontlát|v|to see again
hátravan|v|to remain (to be done); to be left
hitelesít|v|to authenticate; to certify
anyakönyvez|v|to enter in the civil register
elbírál|v|to assess (an application)
lepecsétel|v|to stamp
fénymásol|v|to photocopy
feliratkozik|v|to subscribe {valamire}; to sign up {valamire}
visszahonosít|v|to restore the citizenship of
áttelepül|v|to resettle (in another country) {valahova}
települ|v|to settle
hazaköltözik|v|to move back home
átköltözik|v|to move (to another place) {valahova}
ellátogat|v|to pay a visit {valahova}
megözvegyül|v|to be widowed
adózik|v|to pay tax
kihirdet|v|to proclaim; to promulgate
megalakul|v|to be formed; to be founded
koronáz|v|to crown
megkoronáz|v|to crown (a monarch)
elterül|v|to lie; to stretch out
elhelyezkedik|v|to be situated; to find a job
koszorúz|v|to lay a wreath
felvonul|v|to parade; to march
szaval|v|to recite
megsértődik|v|to take offence {valamin/valakire}
részletez|v|to give details of
tolmácsol|v|to interpret (between languages)
ragoz|v|to conjugate; to decline; to inflect
rövidít|v|to shorten; to abbreviate
elismétel|v|to repeat; to say over
átismétel|v|to revise; to go over again
begyakorol|v|to practise (until learnt)
elsajátít|v|to master; to acquire (a skill)
jegyzetel|v|to take notes
aláhúz|v|to underline
bekarikáz|v|to circle (an answer)
elképeszt|v|to astonish
undorít|v|to disgust
ráad|v|to put (clothes) on someone {valamit, valakire}
pillant|v|to glance {valakire/valamire}
szerződik|v|to sign a contract {valakivel}
mosdik|v|to wash oneself; to have a wash
igazgat|v|to manage; to keep adjusting
bűnözik|v|to commit crimes
csuklik|v|to hiccup
boncol|v|to dissect
rémiszt|v|to terrify
borzaszt|v|to horrify
pezseg|v|to fizz; to bustle
meghat|v|to move (emotionally)
elkövetkezik|v|to come (of a time); to ensue
karcol|v|to scratch
elbeszél|v|to narrate
elképed|v|to be astounded {valamin}
gúnyol|v|to mock
ropog|v|to crunch; to crackle
besúg|v|to inform on
kilát|v|to see out; to have a view
kiválik|v|to stand out {valamiből}; to break away {valamiből}
sorakozik|v|to line up
bevándorol|v|to immigrate {valahova}
kimerít|v|to exhaust
nyilvántart|v|to keep a record of
előlép|v|to step forward; to be promoted
kiábrándít|v|to disillusion
zavarog|v|to riot
kieszel|v|to devise; to think up
csór|v|[informal] to steal; [informal] to nick
elrettent|v|to deter {valakit, valamitől}
átír|v|to rewrite
átolvas|v|to read through
kiolvas|v|to finish reading
lapoz|v|to turn the page
szerkeszt|v|to edit; to construct
telepít|v|to install; to plant
frissít|v|to update; to refresh
megtöröl|v|to wipe (dry)
postáz|v|to post; to mail
kézbesít|v|to deliver (post)
beküld|v|to send in
visszaír|v|to write back {valakinek}
leérettségizik|v|to pass the school-leaving exam
levizsgázik|v|to pass an exam {valamiből}
felvételizik|v|to take an entrance exam {valahova}
továbbtanul|v|to go on to further study
szoroz|v|to multiply {valamit, valamivel}
megmér|v|to measure; to weigh (something)
megdicsér|v|to praise; to compliment
szid|v|to scold
leszid|v|to tell off
jutalmaz|v|to reward
meggyanúsít|v|to cast suspicion on {valakit, valamivel}
bírságol|v|to fine
igazoltat|v|to check the papers of
megszólít|v|to address; to speak to
tegez|v|to address informally (as te)
magáz|v|to address formally (as maga or Ön)
tegeződik|v|to be on informal terms {valakivel}
magázódik|v|to be on formal terms {valakivel}
becéz|v|to call by a pet name
kacsint|v|to wink {valakire}
pislog|v|to blink
ásít|v|to yawn
tüsszent|v|to sneeze
nyújtózkodik|v|to stretch oneself
guggol|v|to squat
lehajol|v|to bend down
letérdel|v|to kneel down
átölel|v|to put one's arms around
puszil|v|to kiss (on the cheek)
megpuszil|v|to give a kiss on the cheek
megharagszik|v|to get angry {valakire}
bosszankodik|v|to be annoyed {valamin/valami miatt}
búsul|v|to grieve; to mope
tétovázik|v|to waver
lelkesedik|v|to be enthusiastic {valamiért}
elpirul|v|to blush
elmosolyodik|v|to break into a smile
kacag|v|to laugh heartily
megvigasztal|v|to console
megbarátkozik|v|to make friends with {valakivel}; to come to accept {valamivel}
hozzászól|v|to comment {valamihez}; to speak to {valakihez}
hozzálát|v|to set about {valamihez}
nekiáll|v|to set to work on {valaminek/-ni}
belekezd|v|to start on {valamibe}
ráismer|v|to recognise (by sight) {valakire/valamire}
rábíz|v|to entrust to {valamit, valakire}
rászól|v|to rebuke {valakire}
rászokik|v|to get into the habit of {valamire}
megtekint|v|to view; to inspect
megszagol|v|to take a sniff of
tapint|v|to feel; to touch
tanakodik|v|to deliberate {valamin}
elmulaszt|v|to miss; to fail to do
megvalósul|v|to come true; to be realised
hasznosít|v|to put to use
bővül|v|to expand {valamivel}
bővít|v|to enlarge; to extend
szűkül|v|to narrow
gazdagodik|v|to grow richer
lehűl|v|to cool off
felmelegszik|v|to warm up
felmelegít|v|to heat up
lehűt|v|to cool (something) down
olvaszt|v|to melt (something)
forral|v|to boil (a liquid)
felforr|v|to come to the boil
hámoz|v|to peel
szeletel|v|to slice
aprít|v|to chop
reszel|v|to grate; to file
darál|v|to grind; to mince
fűszerez|v|to season; to spice
ízesít|v|to flavour
megkever|v|to give a stir
megken|v|to spread (with butter) {valamit, valamivel}; to grease
megterít|v|to lay the table
megvendégel|v|to treat to a meal
uzsonnázik|v|to have an afternoon snack
megreggelizik|v|to have one's breakfast
megebédel|v|to have one's lunch
megvacsorázik|v|to have one's dinner
jóllakik|v|to eat one's fill {valamivel}
fogyókúrázik|v|to be on a diet
lefogy|v|to lose weight; to slim down
meghízik|v|to get fat
borozik|v|to drink wine
itat|v|to give a drink to
altat|v|to put to sleep
fürdet|v|to bathe (someone)
öltöztet|v|to dress (someone)
fésül|v|to comb
megfürdik|v|to take a bath
megmosakodik|v|to have a wash
törölközik|v|to dry oneself
sminkel|v|to put on make-up
gombol|v|to button
tereget|v|to hang out the washing
öblít|v|to rinse
felmos|v|to mop
elmos|v|to wash (dishes); to wash away
törölget|v|to dry (dishes); to dust
seper|v|to sweep
szellőztet|v|to air; to ventilate
ágyaz|v|to make the bed
elpakol|v|to tidy away
berendez|v|to furnish
díszít|v|to decorate
feldíszít|v|to decorate; to trim (a tree)
kifest|v|to paint (a room); to colour in
barkácsol|v|to do DIY
összeszerel|v|to assemble
szétszed|v|to take apart
lebont|v|to pull down; to break down
építkezik|v|to build a house
meggyullad|v|to catch fire
csönget|v|to ring the bell
csenget|v|to ring the bell
bekopog|v|to knock at the door
locsol|v|to water; to sprinkle
kapál|v|to hoe
kaszál|v|to scythe; to mow
metsz|v|to prune; to cut
szüretel|v|to harvest (grapes)
tenyészt|v|to breed
legel|v|to graze
nyávog|v|to miaow
csipog|v|to chirp; to beep
kukorékol|v|to crow
sétáltat|v|to take for a walk
hervad|v|to wither
széttép|v|to tear up
villámlik|v|to flash with lightning
`;
