export default `
emlékezik|v|to remember; to recollect
gondolkozik|v|to think; to reflect
igyekezik|v|to try hard; to endeavour
zuhanyzik|v|to have a shower
hitelesít|v|to authenticate; to certify
anyakönyvez|v|to enter in the civil register
folyamodik|v|to apply; to resort to
fellebbez|v|to appeal (against a decision)
elbírál|v|to assess (an application)
érvényesít|v|to validate; to enforce
módosít|v|to modify; to amend
pótol|v|to replace; to make up for
kiegészít|v|to complete; to supplement
lepecsétel|v|to stamp
fénymásol|v|to photocopy
kijelentkezik|v|to log out; to check out
feliratkozik|v|to subscribe; to sign up
visszahonosít|v|to restore the citizenship of
megesküszik|v|to swear; to get married
áttelepül|v|to resettle (in another country)
kitelepít|v|to deport; to evacuate
települ|v|to settle
vándorol|v|to wander; to migrate
hazaköltözik|v|to move back home
kiköltözik|v|to move out; to move abroad
átköltözik|v|to move (to another place)
összeköltözik|v|to move in together
hazalátogat|v|to visit home
ellátogat|v|to pay a visit
elmenekül|v|to flee; to get away
megkeresztel|v|to baptise
keresztel|v|to christen
elhuny|v|to pass away
megözvegyül|v|to be widowed
eltart|v|to support (a family); to last
gondoz|v|to look after; to tend
adózik|v|to pay tax
megválaszt|v|to elect
kinevez|v|to appoint
megszavaz|v|to vote through
kihirdet|v|to proclaim; to promulgate
megalapít|v|to found; to establish
megalakul|v|to be formed; to be founded
koronáz|v|to crown
megkoronáz|v|to crown (a monarch)
jelképez|v|to symbolise
ábrázol|v|to depict
határol|v|to border
elterül|v|to lie; to stretch out
elhelyezkedik|v|to be situated; to find a job
koszorúz|v|to lay a wreath
kitűz|v|to pin on; to hoist (a flag); to set (a date)
felvonul|v|to parade; to march
szaval|v|to recite
betart|v|to keep to (a rule); to observe
megsért|v|to offend; to violate
megsértődik|v|to take offence
tanúsít|v|to attest; to show
bizonygat|v|to keep asserting
indokol|v|to give reasons for; to justify
részletez|v|to give details of
összefoglal|v|to summarise
ismertet|v|to outline; to make known
tolmácsol|v|to interpret (between languages)
ragoz|v|to conjugate; to decline; to inflect
kiejt|v|to pronounce; to let fall
hangsúlyoz|v|to emphasise
rövidít|v|to shorten; to abbreviate
értelmez|v|to interpret; to make sense of
megfogalmaz|v|to put into words
elismétel|v|to repeat; to say over
átismétel|v|to revise; to go over again
begyakorol|v|to practise (until learnt)
elsajátít|v|to master; to acquire (a skill)
jegyzetel|v|to take notes
aláhúz|v|to underline
áthúz|v|to cross out; to pull across
bekarikáz|v|to circle (an answer)
beír|v|to write in; to type in
megöl|v|to kill
öl|v|to kill; to slay
hal|v|to die; to be dying
szív|v|to suck; to smoke; to breathe in
érik|v|to ripen; to mature
lő|v|to shoot
támad|v|to attack; to arise
hány|v|to vomit; to toss
tér|v|to turn; to return
elveszt|v|to lose (something or someone)
veszt|v|to lose; to be defeated
tűz|v|to pin; to blaze (of the sun)
bocsát|v|to let go; to issue
harcol|v|to fight
nyomoz|v|to investigate
kapcsol|v|to switch; to connect
lop|v|to steal
ellop|v|to steal; to make off with
vet|v|to sow; to cast
ver|v|to beat
csal|v|to cheat; to lure
fal|v|to devour; to gobble
művel|v|to cultivate; to be up to
szenved|v|to suffer
bíz|v|to entrust
illet|v|to concern; to be due to
túlél|v|to survive; to outlive
bánik|v|to treat; to handle
csap|v|to strike; to slam
lelő|v|to shoot down; to shoot dead
szakít|v|to tear; to break up (with someone)
menekül|v|to flee
mozdul|v|to move; to stir
árt|v|to harm; to do damage
vél|v|to think; to suppose
rúg|v|to kick
vall|v|to confess; to profess
lóg|v|to hang; to play truant
kizár|v|to exclude; to lock out
lenyűgöz|v|to fascinate; to impress
elárul|v|to reveal; to betray
megérdemel|v|to deserve (fully)
érdemel|v|to deserve; to merit
tönkretesz|v|to ruin
tönkremegy|v|to be ruined; to go bankrupt
könyörög|v|to beg; to plead
törődik|v|to care about
megállít|v|to stop (someone or something)
letartóztat|v|to arrest
gyűlöl|v|to hate
fenyeget|v|to threaten
koncentrál|v|to concentrate
feled|v|to forget (literary)
felejt|v|to forget; to be forgetful
temet|v|to bury
eltemet|v|to bury; to lay to rest
dug|v|to stick; to tuck; to hide
hajt|v|to drive; to fold; to bend
kirúg|v|[informal] to sack; to kick out
megsérül|v|to get injured; to get damaged
próbálkozik|v|to make attempts; to have a go
elképeszt|v|to astonish
megtámad|v|to attack; to contest
örvend|v|to be pleased; to rejoice
azonosít|v|to identify
old|v|to dissolve; to loosen
bámul|v|to stare
utal|v|to refer; to transfer (money)
szül|v|to give birth
cselekszik|v|to act; to take action
cselekedik|v|to act; to take action
meggyilkol|v|to murder
elrabol|v|to kidnap; to rob
ragad|v|to stick; to seize
elkövet|v|to commit
kényszerít|v|to force; to compel
céloz|v|to aim; to hint
tekint|v|to regard; to look
kiderít|v|to find out; to uncover
szabadul|v|to be freed; to get rid of
nyúl|v|to reach for; to touch
áld|v|to bless
egyezik|v|to match; to agree
fedez|v|to cover (costs); to give cover to
von|v|to draw; to pull
legyőz|v|to defeat; to overcome
ereszt|v|to let go; to leak
akad|v|to get stuck; to turn up
lezár|v|to close off; to lock; to conclude
megértet|v|to make (something) understood
üldöz|v|to chase; to persecute
vérzik|v|to bleed
undorít|v|to disgust
tisztáz|v|to clarify
bújik|v|to hide; to snuggle
félt|v|to fear for; to be protective of
betör|v|to break in; to smash in
eljut|v|to get as far as; to reach
ítél|v|to judge; to sentence
átver|v|to trick; to con
vádol|v|to accuse
robban|v|to explode
csuk|v|to close; to shut
időzít|v|to time; to schedule
vadászik|v|to hunt
bukik|v|to fail; to fall
elpusztít|v|to destroy
derít|v|to shed (light on); to cheer
szökik|v|to escape; to leap
randizik|v|to date; to go on a date
kihasznál|v|to make the most of; to exploit
zaklat|v|to harass; to pester
szúr|v|to prick; to stab
megüt|v|to hit; to bump
kelt|v|to wake (someone); to arouse
sért|v|to offend; to violate
sejt|v|to suspect; to guess
rávesz|v|to talk (someone) into
reagál|v|to react
felfog|v|to comprehend; to take in
ken|v|to spread; to smear
elfog|v|to capture; to catch
érint|v|to touch; to affect
terem|v|to bear (fruit); to grow
bevall|v|to confess; to declare (income)
haldoklik|v|to be dying
feltételez|v|to assume; to suppose
büntet|v|to punish
elrejt|v|to hide (something) away
szégyell|v|to be ashamed of
leáll|v|to stop; to shut down
stimmel|v|[informal] to be right; to add up
lázad|v|to rebel
forgat|v|to turn; to shoot (a film)
rabol|v|to rob
keveredik|v|to get mixed; to get involved
helyez|v|to place; to put
ás|v|to dig
elutasít|v|to reject; to refuse
nyúlik|v|to stretch; to extend
un|v|to be tired of; to be bored with
verekedik|v|to fight; to brawl
elvisel|v|to endure; to put up with
gyűlik|v|to gather; to pile up
ráad|v|to put (clothes) on someone
tagad|v|to deny
teremt|v|to create
utasít|v|to instruct; to order
gyilkol|v|to murder; to kill
megbízik|v|to trust; to rely on
merészel|v|to dare; to have the nerve
beleért|v|to include; to count in
fárad|v|to tire; to take the trouble
elront|v|to spoil; to get wrong
rejt|v|to hide; to conceal
forog|v|to turn; to spin
felhasznál|v|to use up; to make use of
követel|v|to demand
veszteget|v|to waste; to bribe
lemarad|v|to fall behind; to miss
felrobbant|v|to blow (something) up
felül|v|to sit up; to get on (a horse or bike)
megfizet|v|to pay for; to afford
megmarad|v|to remain; to be left over
pillant|v|to glance
ölt|v|to put on; to take on (a form); to stitch
tiltakozik|v|to protest
kapaszkodik|v|to hold on; to cling
terjed|v|to spread; to extend
ráz|v|to shake
megakadályoz|v|to prevent
szán|v|to intend (for); to pity
sérül|v|to be injured; to be damaged
robbant|v|to detonate; to blast
kerít|v|to get hold of; to fence in
rajong|v|to be a fan; to adore
harap|v|to bite
megfigyel|v|to observe
bebizonyít|v|to prove (conclusively)
rejteget|v|to keep hidden
pusztít|v|to devastate; to ravage
megszeg|v|to break (a promise or law)
megbán|v|to come to regret
elszúr|v|[informal] to mess up
bukkan|v|to come across; to emerge
lassít|v|to slow down
kihúz|v|to pull out; to cross out
megbánt|v|to hurt (someone's feelings)
beismer|v|to admit; to own up to
kiment|v|to rescue (from somewhere); to excuse
megbíz|v|to commission; to put in charge
izgat|v|to excite; to worry
kiáll|v|to stand up (for); to stick out; to endure
lök|v|to shove; to push
ellenáll|v|to resist
idéz|v|to quote; to summon
összeszed|v|to gather up; to collect
szorít|v|to grip; to pinch; to root for
zajlik|v|to take place; to go on
kienged|v|to let out
zuhan|v|to plunge; to fall
felbukkan|v|to turn up; to surface
becsap|v|to deceive; to slam
megcsal|v|to cheat on
bűzlik|v|to stink
erősít|v|to strengthen; to fasten
megver|v|to beat (up); to defeat
lazít|v|to relax; to loosen
szerződik|v|to sign a contract
ijeszt|v|to scare
megijeszt|v|to frighten; to give a fright
uralkodik|v|to reign; to rule
átgondol|v|to think through
garantál|v|to guarantee
kiesik|v|to fall out; to be knocked out
belegondol|v|to think about it; to consider
befog|v|to cover (one's mouth or ears); to harness
visszautasít|v|to refuse; to turn down
retteg|v|to be terrified; to dread
boldogul|v|to get on; to manage
megérint|v|to touch; to move (emotionally)
csalódik|v|to be disappointed
kirabol|v|to rob (a person or place)
jelöl|v|to mark; to nominate
szorul|v|to be stuck; to be in need of
hál|v|to spend the night
rohad|v|to rot
kitesz|v|to put out; to expose; to amount to
sugároz|v|to broadcast; to radiate
viszontlát|v|to see again
együttműködik|v|to cooperate
tartóztat|v|to detain; to keep from leaving
kísért|v|to haunt; to tempt
összefut|v|to run into (someone)
ellát|v|to supply; to look after
ront|v|to make worse; to spoil
aggaszt|v|to worry (someone)
elájul|v|to faint
gyújt|v|to light; to ignite
pisil|v|to pee
csökkent|v|to reduce
ered|v|to originate; to rise (of a river)
elbűvöl|v|to charm; to enchant
vonz|v|to attract
kételkedik|v|to doubt
hibáztat|v|to blame
benéz|v|to look in; to drop in
mosdik|v|to wash oneself; to have a wash
gyógyul|v|to heal; to be recovering
mar|v|to bite; to corrode
megnyugtat|v|to reassure; to calm
passzol|v|to fit; to pass (a ball)
elvár|v|to expect (of someone)
hozzászokik|v|to get accustomed to
kockáztat|v|to risk
tüntet|v|to demonstrate; to protest
felrobban|v|to blow up; to explode
szakad|v|to tear; to pour (of rain)
elvág|v|to cut through
titkol|v|to keep secret
tanúskodik|v|to testify
vonul|v|to march; to move in procession
befolyásol|v|to influence
hülyéskedik|v|to fool around
csíp|v|to pinch; to sting; to be spicy
becsül|v|to respect; to estimate
épül|v|to be built
dumál|v|to chatter (slang); to natter
határoz|v|to decide; to pass a resolution
merül|v|to sink; to dive; to run down (of a battery)
igazgat|v|to manage; to keep adjusting
elkezdődik|v|to begin; to get under way
nyír|v|to mow; to clip
elmúlik|v|to pass; to be over
üzletel|v|to do deals; to trade
folytatódik|v|to continue; to go on
behatol|v|to penetrate; to intrude
megaláz|v|to humiliate
erőltet|v|to force; to strain
kitart|v|to persevere; to hold out
eltelik|v|to go by (of time)
kockázik|v|to play dice
vonatkozik|v|to apply to; to refer to
bekerül|v|to get in; to be admitted
felkelt|v|to wake (someone); to arouse (interest)
csúszik|v|to slide; to be slippery
várakozik|v|to wait; to be kept waiting
bosszant|v|to annoy
tettet|v|to pretend; to feign
lel|v|to find (literary)
bűnözik|v|to commit crimes
fej|v|to milk
csuklik|v|to hiccup
ellik|v|to give birth (of an animal)
világít|v|to give light; to shine
dől|v|to lean; to topple
megragad|v|to grab; to seize
alapul|v|to be based on
pazarol|v|to waste
tojik|v|to lay (eggs)
észlel|v|to perceive; to detect
megfullad|v|to drown; to suffocate
mozgat|v|to move (something)
kiver|v|to knock out; to drive out
műt|v|to operate on
kihallgat|v|to interrogate; to overhear
megállapodik|v|to agree (on terms); to settle down
megelőz|v|to prevent; to overtake
elpusztul|v|to perish; to be destroyed
bevált|v|to cash; to exchange; to fulfil
beválik|v|to prove good; to work well
remeg|v|to tremble
rögzít|v|to fix; to record
alakít|v|to shape; to form; to play (a role)
közelít|v|to approach; to bring closer
növekedik|v|to grow; to increase
növekszik|v|to grow; to increase
szabadít|v|to free; to liberate
sodor|v|to sweep along; to roll
súg|v|to whisper; to prompt
megsemmisít|v|to destroy; to annul
gyanít|v|to suspect (that)
nyugtat|v|to soothe; to calm
eltávolít|v|to remove
tép|v|to tear; to pluck
óhajt|v|to desire; [formal] to wish
rág|v|to chew
beleszeret|v|to fall in love with
lovagol|v|to ride (a horse)
kapcsolódik|v|to be connected; to link up
boncol|v|to dissect
felszerel|v|to equip; to install
dong|v|to buzz; to drone
közeleg|v|to draw near
beállít|v|to set; to adjust
túloz|v|to exaggerate
fáraszt|v|to tire (someone)
tetovál|v|to tattoo
kerget|v|to chase
kitör|v|to break out; to erupt
zsarol|v|to blackmail
fertőz|v|to infect; to be contagious
kimarad|v|to be left out; to stay out
feláldoz|v|to sacrifice
aktivál|v|to activate
kínoz|v|to torture; to torment
ural|v|to dominate; to control
gyanúsít|v|to suspect (someone)
ütközik|v|to collide; to clash
köp|v|to spit
elhúz|v|to pull away; to draw (curtains); to drag out
visszavon|v|to withdraw; to revoke
lebukik|v|to get caught; to duck down
fenntart|v|to maintain; to reserve
növel|v|to increase (something)
lezuhan|v|to crash; to fall from a height
kémkedik|v|to spy
megszűnik|v|to cease; to close down
ellenkezik|v|to object; to conflict with
felhúz|v|to pull up; to put on; to wind up
megmérgez|v|to poison (someone)
kímél|v|to spare; to go easy on
pusztul|v|to perish; to decay
megemlít|v|to mention (in passing)
mérgez|v|to poison; to be toxic
osztozik|v|to share in
engedelmeskedik|v|to obey
tűr|v|to tolerate; to endure
megkezd|v|to commence; to start on
takar|v|to cover; to conceal
kopik|v|to wear away
óv|v|to protect; to caution
huny|v|to close (one's eyes)
kibír|v|to bear; to withstand
ébreszt|v|to wake (someone); to awaken
eljegyez|v|to get engaged to
felügyel|v|to supervise
bedob|v|to throw in; to post (in a box)
beépít|v|to build in
idead|v|to give (to me); to hand over
hízeleg|v|to flatter
riaszt|v|to alert; to alarm
tesztel|v|to test
zúz|v|to crush
tüzel|v|to fire; to burn fuel
befektet|v|to invest
bevet|v|to deploy; to make (a bed); to sow
mulat|v|to have a good time; to be amused
felhoz|v|to bring up
elbújik|v|to hide (oneself)
érzékel|v|to sense; to perceive
gyanakodik|v|to be suspicious
les|v|to peep; to lie in wait
megtilt|v|to forbid
rejlik|v|to lie hidden
engedélyez|v|to authorise; to permit
csillog|v|to glitter
beindul|v|to start up; to get going
védekezik|v|to defend oneself
süllyed|v|to sink
kefél|v|to brush; [vulgar] to screw
nyel|v|to swallow
mutatkozik|v|to show oneself; to appear
felfüggeszt|v|to suspend
leszed|v|to pick; to take down; to clear (the table)
szembenéz|v|to face; to confront
hátravan|v|to remain (to be done); to be left
hullik|v|to fall; to drop
akadályoz|v|to hinder; to obstruct
sokkol|v|to shock
borít|v|to cover; to overturn
rémiszt|v|to terrify
kivégez|v|to execute (put to death)
borzaszt|v|to horrify
derül|v|to clear up; to be amused
lead|v|to hand in; to cast (a vote); to lose (weight)
megrémül|v|to be terrified; to take fright
felmond|v|to give notice; to terminate
eltér|v|to differ; to deviate
hever|v|to lie around
idegesít|v|to irritate; to make nervous
tippel|v|to guess; to bet
tilt|v|to forbid; to prohibit
oktat|v|to teach; to instruct
késztet|v|to prompt; to urge
lebeg|v|to float; to hover
megszólal|v|to start to speak; to ring out
járkál|v|to walk about
megállapít|v|to establish; to determine
táplál|v|to nourish; to feed
terjeszt|v|to spread (something); to distribute
kiszabadul|v|to get free; to be released
kommunikál|v|to communicate
izzad|v|to sweat
elrendez|v|to arrange; to sort out
bizonyul|v|to prove to be
kifut|v|to run out; to boil over
megfeledkezik|v|to forget about
kijelent|v|to declare
felnéz|v|to look up; to look up to
pezseg|v|to fizz; to bustle
hűt|v|to cool; to chill
meggyógyít|v|to cure
tárol|v|to store
ellenez|v|to oppose
borul|v|to overturn; to cloud over
gyengélkedik|v|to be unwell
felmerül|v|to arise; to come up
lehangol|v|to depress; to dishearten
űz|v|to chase; to pursue (a trade or sport)
berúg|v|[informal] to get drunk; to kick in
ugrál|v|to jump about
végrehajt|v|to carry out; to implement
bekövetkezik|v|to occur; to come about
jegyez|v|to note; to record
pirít|v|to toast; to brown
meghat|v|to move (emotionally)
olt|v|to extinguish; to vaccinate
keletkezik|v|to come into being; to arise
szédül|v|to feel dizzy
ránt|v|to jerk; to fry in breadcrumbs
elnyom|v|to oppress; to stub out
szánt|v|to plough
eltitkol|v|to conceal; to keep secret
hull|v|to fall (of leaves or snow)
ring|v|to sway; to rock
tár|v|to open wide
megnő|v|to grow (bigger); to grow up
mered|v|to stare; to jut
megkönnyebbül|v|to be relieved
éhezik|v|to starve; to go hungry
csörög|v|to ring; to rattle
manipulál|v|to manipulate
elkövetkezik|v|to come (of a time); to ensue
adódik|v|to arise; to present itself
ijed|v|to take fright
landol|v|to land
fullad|v|to choke; to be short of breath
összeköt|v|to connect; to tie together
feltart|v|to hold up; to delay
kódol|v|to encode; to code
röhög|v|to guffaw (coarse); to laugh
hirdet|v|to advertise; to proclaim
fagyaszt|v|to freeze (something)
feldob|v|to toss up; to cheer up
teker|v|to wind; to pedal
szárad|v|to dry; to become dry
megvitat|v|to debate; to talk over
elérkezik|v|to come (of a time); to arrive
gyászol|v|to mourn
körülvesz|v|to surround
sikít|v|to scream
lerombol|v|to demolish
húzódik|v|to drag on; to stretch; to withdraw
hordoz|v|to carry about; to bear
következtet|v|to conclude; to infer
helyettesít|v|to stand in for; to replace
megráz|v|to shake; to shock
öregedik|v|to grow old
megszüntet|v|to abolish; to put an end to
nyilvánít|v|to declare; to express
szentel|v|to devote; to consecrate
üvölt|v|to howl; to roar
karcol|v|to scratch
megfojt|v|to strangle
elbeszél|v|to narrate
elejt|v|to drop; to let fall
adatik|v|to be granted
nyal|v|to lick
elképed|v|to be astounded
kimutat|v|to show; to demonstrate; to detect
csavar|v|to twist; to screw
irigyel|v|to envy
felépít|v|to build up; to erect
összegyűjt|v|to collect; to gather together
összezavar|v|to confuse
ugrat|v|to tease; to make (a horse) jump
gúnyol|v|to mock
terel|v|to herd; to divert
sebez|v|to wound
sötétedik|v|to get dark
egyesít|v|to unite; to merge
értesül|v|to be informed; to learn of
lenyel|v|to swallow (down)
elnyer|v|to win; to be awarded
kering|v|to circulate; to orbit
felakaszt|v|to hang up
elhitet|v|to make (someone) believe
eltüntet|v|to make disappear; to remove
leég|v|to burn down; to get sunburnt
egyesül|v|to unite; to become one
told|v|to lengthen; to add on
megkérdőjelez|v|to call into question
szolgáltat|v|to supply; to provide
kirak|v|to put out; to unload; to display
üldögél|v|to sit around
felkeres|v|to call on; to go and see
sugall|v|to suggest; to imply
kavar|v|to stir
összefügg|v|to be related; to be connected
fed|v|to cover
nyugtalanít|v|to make uneasy
átkoz|v|to curse
keresztülmegy|v|to go through
zúg|v|to hum; to roar
szétesik|v|to fall apart
vezérel|v|to control; to guide
cseng|v|to ring; to chime
válogat|v|to sort; to be choosy
összerak|v|to put together
szembeszáll|v|to defy; to stand up to
birtokol|v|to own; to possess
ordít|v|to yell; to bellow
kijelöl|v|to designate; to mark out
leráz|v|to shake off
megjátszik|v|to feign; to bet on
kialakul|v|to take shape; to develop
szór|v|to scatter; to sprinkle
ürít|v|to empty
feldolgoz|v|to process; to come to terms with
halaszt|v|to postpone
perel|v|to sue
meghatároz|v|to define; to determine
eláll|v|to stop (of rain); to withdraw; to block
töm|v|to stuff; to fill (a tooth)
pattan|v|to bounce; to snap
elrepül|v|to fly away
kötődik|v|to be attached; to be linked
kormányoz|v|to govern; to steer
képez|v|to train; to form
fogalmaz|v|to phrase; to draft
túllép|v|to exceed; to move on
távolít|v|to move (something) away
kihal|v|to die out
védelmez|v|to defend; to shield
megbüntet|v|to punish; to fine
jóváhagy|v|to approve
megnyílik|v|to be opened; to open up
közbejön|v|to come up (unexpectedly)
álcáz|v|to disguise; to camouflage
szeg|v|to hem; to break (one's word)
piszkál|v|to poke; to pick on
köröz|v|to circle; to list as wanted
reszket|v|to shiver
megfagy|v|to freeze (solid)
újrakezd|v|to start again
kereskedik|v|to trade
hajol|v|to bend; to lean
hatol|v|to penetrate
hajtogat|v|to fold; to keep repeating
tombol|v|to rage
beleszól|v|to interfere; to have a say
bever|v|to drive in (a nail); to smash
túladagol|v|to overdose on
kong|v|to ring hollow; to toll
megfertőz|v|to infect
irányul|v|to be aimed at
terhel|v|to burden; to load; to charge
áldoz|v|to sacrifice; to devote
átalakul|v|to be transformed
térdel|v|to kneel
elkel|v|to be sold; to come in handy
ketyeg|v|to tick
tanulmányoz|v|to study (closely)
cipel|v|to lug; to carry
csempész|v|to smuggle
közvetít|v|to mediate; to broadcast
rombol|v|to destroy; to wreck
akaszt|v|to hang (something)
evez|v|to row
áthelyez|v|to transfer; to relocate
táplálkozik|v|to eat; to feed on
sújt|v|to strike; to afflict
ihlet|v|to inspire
csábít|v|to tempt; to lure
pletykál|v|to gossip
felfordul|v|to overturn; to turn upside down
vitat|v|to dispute
utánoz|v|to imitate
blöfföl|v|to bluff
elrendel|v|to order; to decree
elbánik|v|to deal harshly with
farag|v|to carve
árad|v|to flood; to stream
elindít|v|to set going; to launch
utolér|v|to catch up with
megdöglik|v|to die (of an animal, coarse of a person)
elvérzik|v|to bleed to death
belevág|v|to cut into; to embark on
elsüllyed|v|to sink; to go down
fojt|v|to choke; to stifle
felszív|v|to absorb; to suck up
fakad|v|to spring; to stem from
megél|v|to make a living; to live to see
reped|v|to crack
kivizsgál|v|to investigate; to examine (fully)
megtelik|v|to fill up; to become full
töpreng|v|to ponder; to brood
arat|v|to harvest; to reap
összegyűlik|v|to gather; to assemble
sérteget|v|to keep insulting
elhallgat|v|to fall silent; to withhold
átalakít|v|to transform; to convert
találgat|v|to keep guessing
titkolózik|v|to be secretive
száműz|v|to exile; to banish
ropog|v|to crunch; to crackle
lebeszél|v|to talk (someone) out of
tapad|v|to stick; to adhere
hiányol|v|to miss; to find lacking
beszámol|v|to give an account; to report
viszket|v|to itch
romlik|v|to get worse; to go off
suttog|v|to whisper
félbeszakít|v|to interrupt
vonzódik|v|to be attracted
varázsol|v|to conjure; to do magic
gyülekezik|v|to assemble; to congregate
megszakít|v|to break off; to cut off
besúg|v|to inform on
szopik|v|to suckle; [vulgar] to suck
kiszámít|v|to calculate
hívat|v|to send for
kilát|v|to see out; to have a view
elhelyez|v|to place; to accommodate
befogad|v|to take in; to admit
megun|v|to get tired of
vés|v|to chisel; to engrave
teljesül|v|to come true; to be fulfilled
cseveg|v|to chat
feltalál|v|to invent
kiég|v|to burn out
dobál|v|to throw about
nézeget|v|to browse; to keep looking at
megtölt|v|to fill (up); to load
szagol|v|to smell; to sniff
lektorál|v|to review (a manuscript); to copy-edit
elemez|v|to analyse
kikérdez|v|to question; to quiz
megfejt|v|to decipher; to solve
vív|v|to fence; to fight (a battle)
fenyegetőzik|v|to make threats
tapos|v|to trample; to tread
megkönnyít|v|to make easier
megkezdődik|v|to commence; to get started
bokszol|v|to box
vállalkozik|v|to undertake; to run a business
elköszön|v|to say goodbye (on leaving)
kitüntet|v|to decorate; to honour
felállít|v|to set up; to stand (something) up
előír|v|to prescribe; to stipulate
alkalmazkodik|v|to adapt
omlik|v|to crumble
kiválik|v|to stand out; to break away
éled|v|to revive
sorakozik|v|to line up
fénylik|v|to gleam
ömlik|v|to pour; to gush
kölcsönvesz|v|to borrow
átlát|v|to see through; to comprehend
visszavesz|v|to take back; to re-employ
hivatkozik|v|to refer to; to cite
birkózik|v|to wrestle
ücsörög|v|to sit about idly
gyorsít|v|to speed up
felkavar|v|to stir up; to upset
gyötör|v|to torment
sántikál|v|to limp along
viszonoz|v|to reciprocate; to return (a favour)
tiszteleg|v|to salute; to pay tribute
összekever|v|to mix up
bevándorol|v|to immigrate
befolyik|v|to flow in
megkülönböztet|v|to distinguish; to discriminate
kivált|v|to trigger; to collect (a prescription or permit)
hallatszik|v|to be audible
bevon|v|to involve; to coat; to withdraw (a licence)
létrejön|v|to come into being; to be established
támaszt|v|to prop; to lean (something)
hajlik|v|to bend; to be inclined
kimerít|v|to exhaust
füstöl|v|to give off smoke; to smoke (meat)
nemz|v|to beget
pörög|v|to spin; to whirl
dúl|v|to rage; to ravage
áramlik|v|to flow; to stream
kattan|v|to click; to snap shut
fennmarad|v|to survive; to stay up
bont|v|to take apart; to open (a packet)
fütyül|v|to whistle
dobog|v|to beat (of the heart); to stamp
nyilvántart|v|to keep a record of
nekimegy|v|to bump into; to go for
ugat|v|to bark
kárpótol|v|to compensate
visszavág|v|to retort; to hit back; to cut back
botlik|v|to stumble
nyög|v|to groan
kezdeményez|v|to initiate
felkér|v|to ask (formally); to invite to dance
diagnosztizál|v|to diagnose
elhalaszt|v|to put off; to postpone
gyónik|v|to go to confession
megnehezít|v|to make harder
diktál|v|to dictate
felmászik|v|to climb up
meggyőződik|v|to make sure
eldől|v|to be decided; to topple over
összevet|v|to compare; to collate
dühít|v|to infuriate
szab|v|to cut (cloth); to set (a condition)
előlép|v|to step forward; to be promoted
behúz|v|to pull in; to draw (curtains)
lazul|v|to loosen; to chill out
sző|v|to weave
titkosít|v|to encrypt; to classify
oszlik|v|to be divided; to disperse
felszabadít|v|to liberate
visszaemlékezik|v|to think back; to recall
megtervez|v|to design; to plan out
eldug|v|to hide; to tuck away
támaszkodik|v|to lean on; to rely on
vonszol|v|to drag
meghalad|v|to exceed
blokkol|v|to block
beavat|v|to initiate; to let in on
emészt|v|to digest
gyullad|v|to catch fire; to become inflamed
gurul|v|to roll
vigasztal|v|to comfort; to console
fúr|v|to drill; to bore
szárít|v|to dry (something)
megáld|v|to bless; to give a blessing to
elszomorít|v|to sadden
tálal|v|to serve up (food)
vadul|v|to go wild
kiábrándít|v|to disillusion
villog|v|to flash; to blink
megjelöl|v|to mark; to indicate
zavarog|v|to riot
esküdik|v|to swear; to take an oath
megőrül|v|to go mad
megelégszik|v|to be content with
lábadozik|v|to convalesce
kieszel|v|to devise; to think up
meglesz|v|to be done; to turn up
megbocsájt|v|to forgive (colloquial for megbocsát)
szeretkezik|v|to make love
megint|v|to reprimand; to caution
ing|v|to sway; to wobble
görög|v|to roll along
csór|v|to steal (slang); to nick
elrettent|v|to deter
veszik|v|to be lost; to perish
kétell|v|to doubt (that something is so)
kiír|v|to write out; to display
átír|v|to rewrite
átolvas|v|to read through
kiolvas|v|to finish reading
lapoz|v|to turn the page
lemásol|v|to make a copy of
gépel|v|to type
szerkeszt|v|to edit; to construct
programoz|v|to program
telepít|v|to install; to plant
frissít|v|to update; to refresh
kitöröl|v|to erase; to wipe out
letöröl|v|to wipe off
megtöröl|v|to wipe (dry)
továbbít|v|to forward
postáz|v|to post; to mail
kézbesít|v|to deliver (post)
visszaküld|v|to send back
beküld|v|to send in
visszaír|v|to write back
visszakap|v|to get (something) back
visszafizet|v|to pay back
megbukik|v|to fail (an exam)
leérettségizik|v|to pass the school-leaving exam
levizsgázik|v|to pass an exam
felvételizik|v|to take an entrance exam
továbbtanul|v|to go on to further study
kiszámol|v|to work out; to calculate
kivon|v|to subtract; to withdraw
szoroz|v|to multiply
eloszt|v|to divide; to distribute
megmér|v|to measure; to weigh (something)
felmér|v|to survey; to assess
megbecsül|v|to value; to estimate
jellemez|v|to describe; to characterise
bírál|v|to criticise
kritizál|v|to criticise; to find fault with
megdicsér|v|to praise; to compliment
biztat|v|to encourage
bátorít|v|to encourage; to embolden
szid|v|to scold
leszid|v|to tell off
jutalmaz|v|to reward
motivál|v|to motivate
sürget|v|to urge; to hurry (someone)
meggyanúsít|v|to cast suspicion on
elítél|v|to condemn; to convict
feljelent|v|to report (to the police)
bírságol|v|to fine
igazoltat|v|to check the papers of
megszökik|v|to escape; to run away
elkap|v|to catch; to snatch
megszólít|v|to address; to speak to
tegez|v|to address informally (as te)
magáz|v|to address formally (as maga or Ön)
tegeződik|v|to be on informal terms
magázódik|v|to be on formal terms
becéz|v|to call by a pet name
elnevez|v|to name; to give a name to
bólint|v|to nod
int|v|to wave; to beckon; to warn
integet|v|to wave (repeatedly)
kacsint|v|to wink
pislog|v|to blink
sóhajt|v|to sigh
ásít|v|to yawn
tüsszent|v|to sneeze
horkol|v|to snore
nyugszik|v|to rest; to set (of the sun)
nyújtózkodik|v|to stretch oneself
guggol|v|to squat
lehajol|v|to bend down
letérdel|v|to kneel down
átölel|v|to put one's arms around
megcsókol|v|to give a kiss
puszil|v|to kiss (on the cheek)
megpuszil|v|to give a kiss on the cheek
simogat|v|to stroke
udvarol|v|to court
kibékül|v|to make up; to be reconciled
összeveszik|v|to fall out (with someone)
megharagszik|v|to get angry
veszekszik|v|to quarrel
idegeskedik|v|to fret; to be on edge
bosszankodik|v|to be annoyed
szomorkodik|v|to be sad
búsul|v|to grieve; to mope
szégyenkezik|v|to feel ashamed
büszkélkedik|v|to take pride in
dicsekszik|v|to boast
reménykedik|v|to be hopeful
habozik|v|to hesitate
tétovázik|v|to waver
csalogat|v|to entice
lelkesedik|v|to be enthusiastic
gyönyörködik|v|to delight in
elpirul|v|to blush
elmosolyodik|v|to break into a smile
kacag|v|to laugh heartily
kinevet|v|to laugh at
tréfál|v|to jest; to joke
szórakoztat|v|to entertain
untat|v|to bore
felvidít|v|to cheer (someone) up
megvigasztal|v|to console
megzavar|v|to disturb; to confuse
megbarátkozik|v|to make friends with; to come to accept
beilleszkedik|v|to fit in; to integrate
hozzájárul|v|to contribute; to consent
hozzátesz|v|to add (a remark)
hozzászól|v|to comment; to speak to
hozzáér|v|to touch; to brush against
hozzáfér|v|to have access to
hozzájut|v|to get hold of; to come by
hozzálát|v|to set about
hozzámegy|v|to marry (a man)
nekilát|v|to get down to
nekiáll|v|to set to work on
belekezd|v|to start on
belefér|v|to fit in (a space or time)
elfér|v|to fit; to have enough room
belenéz|v|to look into
beletesz|v|to put into
beleesik|v|to fall into
beavatkozik|v|to intervene
ránéz|v|to look at; to glance at
rámutat|v|to point at; to point out
rátalál|v|to come upon; to find
ráismer|v|to recognise (by sight)
rábeszél|v|to persuade
rábíz|v|to entrust to
rátesz|v|to put on top
rászól|v|to rebuke
rászokik|v|to get into the habit of
leszokik|v|to give up (a habit)
megnevez|v|to name; to identify
megtekint|v|to view; to inspect
megpillant|v|to catch a glimpse of
megérez|v|to sense
megszagol|v|to take a sniff of
tapint|v|to feel; to touch
tanakodik|v|to deliberate
mérlegel|v|to weigh up
megfontol|v|to consider carefully
felidéz|v|to recall; to evoke
összetéveszt|v|to mistake (one for another)
eltéveszt|v|to get wrong; to miss
elmulaszt|v|to miss; to fail to do
elhanyagol|v|to neglect
megvalósít|v|to realise; to put into practice
megvalósul|v|to come true; to be realised
eredményez|v|to result in
hat|v|to have an effect
minősül|v|to count as; to qualify as
hasznosít|v|to put to use
részesül|v|to receive; to have a share in
megoldódik|v|to be solved
elmarad|v|to be cancelled; to lag behind
megismétlődik|v|to happen again
ismétlődik|v|to recur
bővül|v|to expand
bővít|v|to enlarge; to extend
szűkül|v|to narrow
erősödik|v|to grow stronger
gyengül|v|to weaken
drágul|v|to get dearer
gazdagodik|v|to grow richer
melegszik|v|to get warm
hűl|v|to cool down
lehűl|v|to cool off
kihűl|v|to go cold
felmelegszik|v|to warm up
melegít|v|to heat; to warm
felmelegít|v|to heat up
lehűt|v|to cool (something) down
elolvad|v|to melt away
olvaszt|v|to melt (something)
forral|v|to boil (a liquid)
felforr|v|to come to the boil
párol|v|to steam; to braise
grillez|v|to grill
hámoz|v|to peel
pucol|v|to clean; to peel
szeletel|v|to slice
aprít|v|to chop
reszel|v|to grate; to file
darál|v|to grind; to mince
őröl|v|to mill; to grind
gyúr|v|to knead
sóz|v|to salt
fűszerez|v|to season; to spice
ízesít|v|to flavour
megkever|v|to give a stir
szűr|v|to filter; to strain
kiönt|v|to pour out; to spill
megken|v|to spread (with butter); to grease
megterít|v|to lay the table
felszolgál|v|to serve (at table)
megkínál|v|to offer (someone) food or drink
megvendégel|v|to treat to a meal
koccint|v|to clink glasses
uzsonnázik|v|to have an afternoon snack
megreggelizik|v|to have one's breakfast
megebédel|v|to have one's lunch
megvacsorázik|v|to have one's dinner
jóllakik|v|to eat one's fill
megéhezik|v|to get hungry
szomjazik|v|to thirst
fogyókúrázik|v|to be on a diet
lefogy|v|to lose weight; to slim down
meghízik|v|to get fat
sörözik|v|to drink beer
borozik|v|to drink wine
fagyizik|v|to have an ice cream
bulizik|v|to party
itat|v|to give a drink to
megetet|v|to feed; to give a meal to
altat|v|to put to sleep
fürdet|v|to bathe (someone)
öltöztet|v|to dress (someone)
fésül|v|to comb
megfürdik|v|to take a bath
lezuhanyozik|v|to take a shower
megmosakodik|v|to have a wash
törölközik|v|to dry oneself
levetkőzik|v|to get undressed
sminkel|v|to put on make-up
gombol|v|to button
beköt|v|to tie; to bandage; to fasten
megköt|v|to tie up; to conclude (a contract)
kivasal|v|to iron out
tereget|v|to hang out the washing
öblít|v|to rinse
felmos|v|to mop
elmos|v|to wash (dishes); to wash away
lemos|v|to wash off
törölget|v|to dry (dishes); to dust
seper|v|to sweep
szellőztet|v|to air; to ventilate
ágyaz|v|to make the bed
elpakol|v|to tidy away
összepakol|v|to pack up
kipakol|v|to unpack; to unload
berendez|v|to furnish
díszít|v|to decorate
feldíszít|v|to decorate; to trim (a tree)
kifest|v|to paint (a room); to colour in
ragaszt|v|to glue; to stick
barkácsol|v|to do DIY
összeszerel|v|to assemble
szétszed|v|to take apart
lebont|v|to pull down; to break down
építkezik|v|to build a house
meggyújt|v|to light; to set alight
rágyújt|v|to light up (a cigarette)
meggyullad|v|to catch fire
eléget|v|to burn (something) up
éget|v|to burn (something)
elég|v|to burn up; to be consumed by fire
elzár|v|to turn off (a tap); to block
csönget|v|to ring the bell
csenget|v|to ring the bell
bekopog|v|to knock at the door
locsol|v|to water; to sprinkle
kapál|v|to hoe
kaszál|v|to scythe; to mow
metsz|v|to prune; to cut
szüretel|v|to harvest (grapes)
termeszt|v|to grow (plants)
tenyészt|v|to breed
gazdálkodik|v|to farm; to manage (resources)
legel|v|to graze
nyávog|v|to miaow
csipog|v|to chirp; to beep
kukorékol|v|to crow
halászik|v|to fish (with a net)
sétáltat|v|to take for a walk
megharap|v|to bite (someone)
megcsíp|v|to sting; to pinch
hervad|v|to wither
megérik|v|to ripen (fully)
megromlik|v|to go bad; to deteriorate
eltörik|v|to break; to snap
összetör|v|to smash; to break to pieces
összetörik|v|to shatter; to get smashed
elszakad|v|to tear; to break away
széttép|v|to tear up
összeomlik|v|to collapse
kifogy|v|to run out of
villámlik|v|to flash with lightning
dörög|v|to thunder
csöpög|v|to drip
szitál|v|to drizzle; to sift
beborul|v|to cloud over
kisüt|v|to come out (of the sun); to fry
hajnalodik|v|to dawn
esteledik|v|to draw towards evening
ázik|v|to get wet; to soak
megázik|v|to get wet (in the rain)
megszárad|v|to dry out
napozik|v|to sunbathe
strandol|v|to spend time at the beach or lido
üdül|v|to be on holiday
táborozik|v|to camp
sátorozik|v|to camp in a tent
piknikezik|v|to have a picnic
vitorlázik|v|to sail
hajózik|v|to travel by boat
autózik|v|to go by car; to go for a drive
buszozik|v|to go by bus
vonatozik|v|to go by train
motorozik|v|to ride a motorbike
szánkózik|v|to go sledging
kocog|v|to jog
kosárlabdázik|v|to play basketball
kézilabdázik|v|to play handball
futballozik|v|to play football
labdázik|v|to play with a ball
jógázik|v|to do yoga
szurkol|v|to support (a team); to cheer on
drukkol|v|to root for; to keep one's fingers crossed
kikap|v|to lose (a match); to snatch out
hegedül|v|to play the violin
dobol|v|to drum
dúdol|v|to hum
elénekel|v|to sing (a whole song)
eljátszik|v|to play (a piece or role); to gamble away
lejátszik|v|to play (a recording or match)
fellép|v|to perform; to take action
lefényképez|v|to take a photo of
lerajzol|v|to make a drawing of
színez|v|to colour
hímez|v|to embroider
horgol|v|to crochet
olvasgat|v|to read a little; to browse
sétálgat|v|to stroll about
lustálkodik|v|to laze about
kipihen|v|to rest from; to sleep off
kialszik|v|to go out (of a light); to sleep off
átalszik|v|to sleep through
kikapcsolódik|v|to unwind; to switch off
megpihen|v|to take a rest
megszáll|v|to stay (at a hotel); to occupy
éjszakázik|v|to stay overnight; to stay up all night
tankol|v|to fill up with fuel
fékez|v|to brake
előz|v|to overtake
kanyarodik|v|to turn; to bend
lefordul|v|to turn off (a road)
visszafordul|v|to turn back
tolat|v|to reverse (a vehicle)
leparkol|v|to park (the car)
dudál|v|to sound the horn
elüt|v|to run over; to knock down
átkel|v|to cross (a river or road)
áthalad|v|to pass through
átlép|v|to step over; to cross (a border)
átutazik|v|to travel through
beutazik|v|to enter (a country); to tour
továbbmegy|v|to go on; to go further
végigmegy|v|to go all the way along
elsétál|v|to walk (to a place); to walk away
elfut|v|to run away
elszalad|v|to run off
átúszik|v|to swim across
megmászik|v|to climb (a mountain)
leugrik|v|to jump down
felugrik|v|to jump up
beugrik|v|to jump in; to drop by
átugrik|v|to jump over; to skip; to pop over
megcsúszik|v|to slip
megbotlik|v|to trip
beér|v|to arrive (in time); to catch up with
visszaér|v|to arrive back
ideér|v|to get here
megér|v|to be worth; to live to see
hazavisz|v|to take home
hazahoz|v|to bring home
hazakísér|v|to see home
idehoz|v|to bring here
odavisz|v|to take there
odajön|v|to come over (to someone)
odatesz|v|to put there
felvisz|v|to take up; to carry up
levisz|v|to take down; to carry down
lehoz|v|to bring down
kihoz|v|to bring out
átvisz|v|to take across; to transfer
visszatesz|v|to put back
félretesz|v|to put aside; to save up
lerak|v|to put down; to unload
berak|v|to put in; to load
felemel|v|to lift up; to raise
leejt|v|to drop
otthagy|v|to leave behind; to walk out on
kihív|v|to call out; to challenge
behív|v|to call in; to summon
elhív|v|to invite along
elkér|v|to ask to have; to ask to borrow
visszakér|v|to ask for (something) back
kikér|v|to request (a document or an opinion)
bekér|v|to request (documents) officially
bevezet|v|to introduce (a rule); to lead in
elvezet|v|to lead (to a place); to drive
körbevezet|v|to show round
megközelít|v|to approach; to get near
eltávolodik|v|to move away; to drift apart
tájékozódik|v|to find one's way; to get information
megvásárol|v|to purchase
beszerez|v|to procure
kölcsönöz|v|to lend; to hire; to borrow
kibérel|v|to rent; to hire (a particular thing)
alkuszik|v|to haggle
takarékoskodik|v|to economise
megtakarít|v|to save up
megspórol|v|to save (a sum)
felvált|v|to change (a banknote); to replace
átvált|v|to convert (currency); to switch over
levon|v|to deduct; to draw (a conclusion)
számláz|v|to invoice
törleszt|v|to pay off in instalments
finanszíroz|v|to finance
adományoz|v|to donate; to confer
megajándékoz|v|to present with a gift
előfizet|v|to subscribe (for a fee)
reklamál|v|to make a complaint
reklámoz|v|to advertise; to promote
exportál|v|to export
importál|v|to import
előállít|v|to produce; to take into custody
működtet|v|to operate; to run
túlórázik|v|to work overtime
sztrájkol|v|to be on strike
elbocsát|v|to dismiss; to lay off
előléptet|v|to promote
foglalkoztat|v|to employ; to preoccupy
egyeztet|v|to coordinate; to agree (a time)
beoszt|v|to schedule; to budget; to assign
elvállal|v|to take on; to accept (a job)
ügyel|v|to take care; to be on duty
segédkezik|v|to assist
kisegít|v|to help out
elősegít|v|to promote; to facilitate
operál|v|to operate (surgically)
megműt|v|to perform surgery on
beolt|v|to vaccinate
felépül|v|to recover; to be built
megvág|v|to cut (oneself or something)
bedagad|v|to swell up
masszíroz|v|to massage
megöregszik|v|to grow old; to become old
átél|v|to live through; to experience
elválaszt|v|to separate
megszerkeszt|v|to draw up; to edit
összeállít|v|to compile; to put together
összehív|v|to convene
összejön|v|to get together; to work out
összetart|v|to stick together; to hold together
kioszt|v|to hand out
feloszt|v|to divide up
kiemel|v|to highlight; to lift out
korlátoz|v|to limit; to restrict
szabályoz|v|to regulate
kötelez|v|to oblige
betilt|v|to ban
megtagad|v|to refuse; to disown
letagad|v|to deny (falsely)
felszólít|v|to call upon; to order
felszólal|v|to speak (at a meeting)
kikerül|v|to go round; to avoid; to get out
megúszik|v|to get away with; to escape
megszabadul|v|to get rid of; to break free
felszabadul|v|to be liberated; to become free
meghódít|v|to conquer
kifogásol|v|to object to
kivitelez|v|to carry out; to construct
lehel|v|to breathe (on something)
ró|v|to carve; to impose
siklik|v|to glide
izzik|v|to glow
simít|v|to smooth
hígít|v|to dilute
irt|v|to eradicate; to clear (weeds)
visít|v|to shriek
nősül|v|to marry (of a man)
nézelődik|v|to look around; to browse
jólesik|v|to feel good; to be welcome
megtetszik|v|to catch someone's fancy
kinyílik|v|to open; to come open; to bloom
becsukódik|v|to close; to swing shut
lemerül|v|to run flat (of a battery); to dive
leállít|v|to stop (something); to switch off (an engine)
megmozdul|v|to make a move; to stir
bejár|v|to travel all over; to commute
beül|v|to get in (a car); to go and sit in
befér|v|to fit in; to have room inside
bejegyez|v|to enter (in a register); to register
visszaigazol|v|to confirm (a booking or receipt)
hozzátartozik|v|to be part of; to belong to
kikísér|v|to see out; to see off
megépít|v|to build (to completion)
befest|v|to paint; to dye
megfest|v|to paint (a picture)
meglocsol|v|to water; to sprinkle (at Easter)
megöntöz|v|to water (plants)
megpucol|v|to peel; to clean
megtisztít|v|to clean (thoroughly); to peel
megmelegít|v|to warm up (food)
felforral|v|to bring to the boil
megsül|v|to get baked; to get roasted
megfő|v|to get cooked
megszomjazik|v|to get thirsty
megfésülködik|v|to comb one's hair
megborotválkozik|v|to have a shave
kiürít|v|to empty (something)
felbont|v|to open (a letter or bottle); to terminate (a contract)
kibont|v|to unwrap; to undo
összehajt|v|to fold up
befagy|v|to freeze over
besötétedik|v|to get dark (fully)
átfolyik|v|to flow through
megoperál|v|to operate on
belerak|v|to put into
felrak|v|to put up; to load
elrak|v|to put away
továbbad|v|to pass on
továbbutazik|v|to travel on
visszautazik|v|to travel back
ideköltözik|v|to move here
megismertet|v|to acquaint (someone) with
elbeszélget|v|to have a good talk
elgondolkodik|v|to reflect; to stop to think
megörül|v|to be delighted
kidolgoz|v|to work out; to elaborate
átszámol|v|to count again; to convert (a sum)
kibocsát|v|to issue; to emit
elcserél|v|to exchange; to swap by mistake
visszavált|v|to return for a refund; to change back
lecserél|v|to replace (with a new one)
lefizet|v|to pay down; to bribe
átszervez|v|to reorganise
összefog|v|to join forces; to hold together
lever|v|to put down (a revolt); to knock off
deportál|v|to deport
emigrál|v|to emigrate; to go into exile
disszidál|v|to defect; to leave the country illegally
megalkot|v|to create; to draw up (a law)
komponál|v|to compose
szünetel|v|to be suspended; to pause
megjön|v|to arrive; to come
bezárul|v|to close; to come to a close
megszárít|v|to dry (something) fully
felsöpör|v|to sweep up
kinő|v|to grow out of; to sprout
elázik|v|to get soaked
visszaköltözik|v|to move back
odaköltözik|v|to move there
kiutazik|v|to travel abroad
felfázik|v|to catch a chill (of the bladder)
elcsatol|v|to detach (territory from a country)
abba|pron|into that
abban|pron|in that
abból|pron|out of that; from that
ábécé|n|alphabet
ábra|n|figure; diagram
abszolút|adv|absolutely
abszurd|adj|absurd
acél|n|steel
ács|n|carpenter
adatbázis|n|database
addigra|adv|by then
adóbevallás|n|tax return
adomány|n|donation
adósság|n|debt
adószám|n|tax number
adott|adj|given
advent|n|Advent
áfa|n|VAT
afféle|pron|of that sort; a sort of
áfonya|n|blueberry; cranberry
ág|n|branch
agglegény|n|bachelor
aggodalom|n|worry
agresszív|adj|aggressive
agy|n|brain
ágynemű|n|bed linen
ágyú|n|cannon
ah|interj|ah
aha|interj|uh-huh; I see
ahányszor|conj|as many times as
ahelyett|conj|instead (ahelyett, hogy: instead of doing)
ahhoz|pron|to that; for that
ahogyan|adv|as; the way that
ahonnan|adv|from where (relative)
ahova|adv|to where (relative)
ahová|adv|to where (relative)
ajak|n|lip
ajánlott|adj|recommended; registered (of post)
akác|n|black locust; acacia
akadály|n|obstacle
akadémia|n|academy
akarat|n|will; willpower
akárcsak|conj|just like
akárhány|pron|however many
akárhogy|adv|however; no matter how
akárhol|adv|anywhere; wherever
akárki|pron|anyone; whoever
akármelyik|pron|any one; whichever
akármi|pron|anything; whatever
akármikor|adv|at any time; whenever
akármilyen|pron|any kind of; however
akkora|pron|that big; so big
akkori|adj|of that time
akkumulátor|n|rechargeable battery
akta|n|file; dossier
aktív|adj|active
aktuális|adj|current; topical
alagsor|n|basement
alagút|n|tunnel
alak|n|shape; figure; form (of a word)
alakú|adj|-shaped
alany|n|subject (in grammar)
alap|n|base; basis; fund
alapfokú|adj|elementary
alapítvány|n|foundation
alapjog|n|fundamental right
alapos|adj|thorough
alapvető|adj|basic; fundamental
álarc|n|mask
alatta|pron|under him, her or it
alatti|adj|under; during
albérlet|n|rented flat or room
album|n|album
álca|n|disguise
áldott|adj|blessed
alelnök|n|vice-president
aligha|adv|hardly; scarcely likely
alighanem|adv|most likely
alj|n|bottom; lower part
aljas|adj|vile; mean
alkalmas|adj|suitable
alkalmatlan|adj|unsuitable; inconvenient
alkalmazás|n|app; application; employment
alkalmazott|n|employee
alkalmi|adj|occasional; casual
alkatrész|n|spare part
alkohol|n|alcohol
alkoholmentes|adj|non-alcoholic
alkotmánybíróság|n|constitutional court
alkotmányos|adj|constitutional
alkotmányos alapismeretek|nphr|basic knowledge of the constitution (a citizenship exam)
alku|n|bargain; deal
áll|n|chin
államalapító|n|founder of the state
államforma|n|form of state
államfő|n|head of state
állami|adj|state; state-run
állampolgársági|adj|citizenship
állampolgársági eskü|nphr|oath of citizenship
állandóan|adv|constantly
állandó lakcím|nphr|permanent address
állásinterjú|n|job interview
álláspont|n|standpoint
állati|adj|animal; [informal] awesome
állatkert|n|zoo
állatorvos|n|vet
allergia|n|allergy
állítólag|adv|allegedly
állítólagos|adj|alleged
álló|adj|standing; stationary
alsónadrág|n|underpants
alsónemű|n|underwear
általa|pron|by him, her or it
általános|adj|general
általános iskola|nphr|primary school
altató|n|sleeping pill; lullaby
alul|adv|at the bottom; underneath
aluljáró|n|underpass
alvás|n|sleep
ám|conj|but; however
amatőr|adj|amateur
ameddig|adv|as long as; as far as
amellett|adv|besides that
ámen|interj|amen
amennyi|pron|as much as; as many as
amennyiben|conj|provided that; in so far as
amerre|adv|in the direction that
amiatt|adv|because of that
amiért|conj|for which; because
amilyen|pron|such as; the kind that
amin|pron|on which; at which
amolyan|pron|a kind of
amúgy|adv|anyway; otherwise
anélkül|conj|without that (anélkül, hogy: without doing)
angyal|n|angel
annak|pron|to that; of that
annál|pron|at that; than that
antibiotikum|n|antibiotic
antik|adj|antique
anyagi|adj|financial; material
anyai ágon|phr|on the mother's side
anyák napja|nphr|Mother's Day
anyakönyvezés|n|registration of a birth, marriage or death
anyakönyvi hivatal|nphr|register office
anyanyelvű|adj|with … as one's mother tongue
anyaország|n|mother country
anyja neve|nphr|mother's maiden name (on forms)
annyiszor|adv|so many times
anyu|n|mum
anyuka|n|mummy; mother
apáca|n|nun
apai ágon|phr|on the father's side
ápolónő|n|nurse (a woman)
apró|n|small change
aprópénz|n|small change
apu|n|dad
apuka|n|daddy; father
arány|n|proportion
árfolyam|n|exchange rate
árok|n|ditch
arrafelé|adv|around there; that way
arról|pron|about that; from that direction
ártalmatlan|adj|harmless
áru|n|goods
áruház|n|department store
árva|adj|orphaned
árvaház|n|orphanage
árverés|n|auction
árvíz|n|flood
ásványvíz|n|mineral water
asszisztens|n|assistant
asztalos|n|joiner; cabinetmaker
asztma|n|asthma
átkozott|adj|cursed; damned
átlag|n|average
átlagos|adj|average
átlátszó|adj|transparent
átmenet|n|transition
átmeneti|adj|temporary; transitional
átok|n|curse
átszállás|n|change (of train or bus)
attól|pron|from that
attól függ|phr|it depends
átutalás|n|bank transfer
atya|n|father (a priest, or God)
autóbusz|n|bus
automata|n|vending machine; cash machine
automatikus|adj|automatic
autópálya-matrica|n|motorway vignette
autós|n|motorist
autószerelő|n|car mechanic
avagy|conj|[formal] or
azáltal|adv|thereby
azaz|conj|that is
azelőtt|adv|before that; formerly
aznap|adv|that day
azon|pron|on that
azonkívül|adv|besides
azonnali|adj|immediate
azonos|adj|identical
azt|pron|that; it (as the object)
azzal|pron|with that
bab|n|bean
báb|n|puppet
bagoly|n|owl
bajnok|n|champion
bajnokság|n|championship
bájos|adj|charming
bajusz|n|moustache
baktérium|n|bacterium
bál|n|ball (a dance)
balett|n|ballet
balhé|n|row; trouble (slang)
balkezes|adj|left-handed
bálna|n|whale
balszerencse|n|bad luck
balta|n|hatchet
bán|n|ban (governor of a province of old Hungary)
banán|n|banana
bánat|n|sorrow
banda|n|gang; band
bankautomata|n|cash machine
bankjegy|n|banknote
bankkártya|n|bank card
bankszámla|n|bank account
bánya|n|mine (for coal or ore)
bányász|n|miner
bár|n|bar (for drinks)
bárány|n|lamb
baráti|adj|friendly
bárhogy|adv|however; in any way
bárhova|adv|to anywhere
bárhová|adv|to anywhere
barlang|n|cave
bármely|pron|[formal] any
bármennyi|pron|however much
bármennyire|adv|however much
bármerre|adv|in any direction
bármiféle|pron|any sort of
báró|n|baron
barom|n|idiot; brute (coarse)
baromság|n|nonsense (coarse)
baseball|n|baseball
basszus|interj|[vulgar] damn
bátorság|n|courage
bátya|n|elder brother (bátyja: his or her elder brother)
bazilika|n|basilica
bázis|n|base
beállítás|n|setting
bébi|n|[informal] baby
bébiszitter|n|babysitter
becenév|n|nickname
becsület|n|honour
becsületes|adj|honest
befejezés|n|ending; completion
befejezetlen|adj|unfinished
befektetés|n|investment
befelé|adv|inwards
befolyás|n|influence
befolyásos|adj|influential
bejegyzés|n|entry (in a register); post
bejelentés|n|announcement; report (to an authority)
bejgli|n|poppy-seed or walnut roll
béka|n|frog
beképzelt|adj|conceited
békés|adj|peaceful
békeszerződés|n|peace treaty
bél|n|intestine
bele|prefix|into (belenéz, belefér)
belé|pron|into him, her or it
belépés|n|entry
belépő|n|admission ticket
belső|adj|inner; internal
belügyminisztérium|n|interior ministry
belül|adv|inside
bemutatkozás|n|introduction (of oneself)
bemutató|n|premiere; demonstration
béna|adj|lame; [informal] clumsy; paralysed
benn|adv|inside
benned|pron|[informal] in you
bennem|pron|in me
benneteket|pron|you (as the object, several people)
bennük|pron|in them
bennünk|pron|in us
bennünket|pron|us (as the object)
benti|adj|inside; indoor
benzinkút|n|petrol station
benyomás|n|impression
beosztás|n|position (at work); schedule
bér|n|wage
berendezés|n|furnishings; equipment
bérlő|n|tenant
beszédes|adj|talkative
beszélő|n|speaker
betörő|n|burglar
beutaló|n|referral
bevándorló|n|immigrant
bevásárlás|n|grocery shopping
bevásárlóközpont|n|shopping centre
bevétel|n|revenue
bezzeg|part|but of course; in contrast (reproachful)
biblia|n|bible
bika|n|bull
billentyűzet|n|keyboard
biológia|n|biology
biológiai|adj|biological
birka|n|sheep
birodalom|n|empire
bírság|n|fine (a penalty)
birtok|n|estate; possession
bizalmas|adj|confidential; intimate
bizonyára|adv|surely; no doubt
bizonytalan|adj|uncertain
bizottság|n|committee
biztosíték|n|fuse; guarantee
biztosító|n|insurance company
blokk|n|till receipt; block
blúz|n|blouse
bocs|interj|[informal] sorry
bocsánat|n|forgiveness; pardon
bocsánatot kér|vphr|to apologise
bogár|n|beetle; bug
bogrács|n|cauldron
bogyó|n|berry
bohóc|n|clown
bók|n|compliment
boka|n|ankle
bokor|n|bush
boldog karácsonyt|phr|merry Christmas
boldogság|n|happiness
boldog születésnapot|phr|happy birthday
boldogtalan|adj|unhappy
boldog új évet|phr|happy New Year
bolond|adj|foolish; mad
bolygó|n|planet
bomba|n|bomb
borász|n|winemaker
borda|n|rib
borjú|n|calf
borotva|n|razor
bors|n|pepper (the spice)
borsó|n|pea
borús|adj|overcast; gloomy
borvidék|n|wine region
borzalmas|adj|horrible
borzasztó|adj|awful
boszorkány|n|witch
bosszú|n|revenge
bot|n|stick
botrány|n|scandal
bő|adj|loose; abundant
bögre|n|mug
bölcs|adj|wise
bölcsesség|n|wisdom
bölcsőde|n|crèche
bőséges|adj|plentiful
bőven|adv|amply; plenty
bravó|interj|bravo
buborék|n|bubble
búcsú|n|farewell; parish fair
bugyi|n|knickers
bunda|n|fur coat; fur
bunkó|adj|boorish; [informal] rude
burgonya|n|potato
buszmegálló|n|bus stop
buszvezető|n|bus driver
búvár|n|diver
búza|n|wheat
büdös|adj|smelly
büfé|n|snack bar
bűn|n|sin; crime
bűncselekmény|n|crime; offence
bűnös|adj|guilty; sinful
bűnöző|n|criminal
büntetlen|adj|with no criminal record; unpunished
büntetlen előélet|nphr|clean criminal record
bűntudat|n|guilt
bűnügyi|adj|criminal; crime
büszkeség|n|pride
bűvész|n|magician
bűz|n|stench
cápa|n|shark
cékla|n|beetroot
cella|n|cell (in a prison)
célpont|n|target
cent|n|cent
centi|n|[informal] centimetre
centiméter|n|centimetre
cetli|n|[informal] slip of paper
cica|n|cat (affectionate); kitten
cigány|adj|Gypsy; Roma (roma is the neutral word)
cigaretta|n|cigarette
cigi|n|[informal] cigarette
ciki|adj|[informal] embarrassing
cimbora|n|pal
címke|n|label
címlap|n|front page
cipész|n|shoemaker
cirkusz|n|circus
citrom|n|lemon
civilizáció|n|civilisation
col|n|inch
comb|n|thigh
cucc|n|[informal] stuff
cuki|adj|[informal] cute
cukkini|n|courgette
cukorbeteg|adj|diabetic
cukorbetegség|n|diabetes
cukorka|n|sweet; candy
cukrász|n|pastry cook
cukrászda|n|cake shop
csaj|n|girl; chick (slang)
csakhogy|conj|only; but the thing is
csakis|part|only; solely
csaknem|adv|nearly
csakugyan|adv|really; indeed
családi ház|nphr|detached house
családi név|nphr|surname; family name
családnév|n|family name
családtag|n|family member
csalás|n|fraud; cheating
csalódás|n|disappointment
csalódott|adj|disappointed
csapda|n|trap
csapvíz|n|tap water
csárda|n|country inn
csárdás|n|csárdás (a Hungarian dance)
császár|n|emperor
csata|n|battle
csatlakozás|n|connection (in travel); joining
csatorna|n|channel; canal; drain
csavar|n|screw
csavarhúzó|n|screwdriver
csávó|n|bloke (slang)
csecsemő|n|infant
csekély|adj|slight
csekk|n|payment slip; cheque
cselekedet|n|deed; act
csengő|n|doorbell
csepp|n|drop
cser|n|Turkey oak
csere|n|exchange
cseresznye|n|cherry
cserkész|n|scout
csiga|n|snail
csík|n|stripe
csíkos|adj|striped
csillagos|adj|starry; -star (of a hotel)
csipet|n|pinch (of salt)
csípő|n|hip
csirkemell|n|chicken breast
csizma|n|boot; pair of boots
csodálat|n|admiration
csodás|adj|wonderful
csók|n|kiss
csoki|n|[informal] chocolate
csókolom|interj|hello (from a child to an adult, or a man to a woman)
csokor|n|bouquet
csomagtartó|n|boot (of a car)
csomó|n|knot; a lot (egy csomó)
csónak|n|boat
csont|n|bone
csontváz|n|skeleton
csoportos|adj|group
cső|n|pipe; tube
csőd|n|bankruptcy
csúcs|n|peak; summit; record
csukló|n|wrist
csupa|adv|all; nothing but
csupán|part|merely; only
csupasz|adj|bare
daganat|n|tumour; swelling
dallam|n|melody
darázs|n|wasp
deci|n|decilitre (short for deciliter)
dédmama|n|great-grandma
dédnagyanya|n|great-grandmother
dédnagyapa|n|great-grandfather
dédpapa|n|great-grandpa
dédunoka|n|great-grandchild
deka|n|ten grams (short for dekagramm)
délben|adv|at noon
delfin|n|dolphin
délkelet|n|south-east
délnyugat|n|south-west
délutáni|adj|afternoon
demokrácia|n|democracy
demokratikus|adj|democratic
démon|n|demon
denevér|n|bat (the animal)
depresszió|n|depression
dér|n|hoar frost
derék|n|waist; lower back
derült|adj|clear; cloudless
deszka|n|plank
desszert|n|dessert
diagnózis|n|diagnosis
diaszpóra|n|diaspora
dicséret|n|praise
dicsőség|n|glory
diéta|n|diet
diétás|adj|dietary
digitális|adj|digital
díjmentes|adj|free of charge
diktatúra|n|dictatorship
dinoszaurusz|n|dinosaur
dinnye|n|melon
dió|n|walnut
diplomáciai|adj|diplomatic
direkt|adv|[informal] on purpose
disznó|n|pig
divat|n|fashion
divatos|adj|fashionable
dob|n|drum
dohány|n|tobacco
dohányzás|n|smoking
doki|n|[informal] doc
doktornő|n|doctor (a woman)
dokumentum|n|document
dolcsi|n|buck; dollar (slang)
dolgozat|n|written test; essay
dolgozó|adj|working
dolgozó|n|worker; employee
dolgozószoba|n|study (the room)
domb|n|hill
dombos|adj|hilly
dombság|n|hill country
dög|n|carcass; beast (as an insult)
döntő|adj|decisive
döntő|n|final (in sport)
dr.|n|Dr (short for doktor)
dráma|n|drama
drámai|adj|dramatic
drog|n|drug (narcotic)
drót|n|wire
dugó|n|traffic jam; cork; plug
duma|n|chat; patter (slang)
dupla|adj|double
durva|adj|rough; rude
düh|n|rage
dzseki|n|jacket
dzsungel|n|jungle
eb|n|[formal] dog
ebbe|pron|into this
ebben|pron|in this
ebből|pron|out of this; from this
ebédlő|n|dining room
éber|adj|alert
ébresztő|n|alarm; wake-up call
ecet|n|vinegar
eddigi|adj|so far; previous
edény|n|pot; dish
édesség|n|sweets; dessert
edzés|n|training; workout
edző|n|coach; trainer
edzőterem|n|gym
efféle|pron|of this sort
égbolt|n|sky
egészségbiztosítás|n|health insurance
egészségére|interj|cheers; [formal] bless you
egészségügyi|adj|health; medical
éghajlat|n|climate
egyaránt|adv|alike; equally
egyben|adv|in one piece; at the same time
egyből|adv|straight away
egyéb|pron|other; else
egyedi|adj|unique; individual
egyedülálló|adj|single; unique
egyedüli|adj|sole
egy-egy|num|one each; the odd
egyén|n|individual
egyenes|adj|straight
egyéni|adj|individual
egyenlő|adj|equal
egyenruha|n|uniform
egyensúly|n|balance
egyértelmű|adj|clear; unambiguous
egyes|adj|certain; individual; number one
egyes szám|nphr|singular
egyesület|n|association; club
egyesült|adj|united
egyetemi|adj|university
egyetemista|n|university student
egyezmény|n|convention; agreement
egyezség|n|agreement; settlement
egyfajta|pron|a kind of
egyfolytában|adv|non-stop
egyforma|adj|alike; identical
egyház|n|church (the institution)
egyházi|adj|church; ecclesiastical
egy-két|num|one or two; a few
egy kicsit|phr|a little
egykor|adv|once; formerly; at one o'clock
egykori|adj|former
egymillió|num|one million
egyre inkább|phr|more and more
egyrészt|adv|on the one hand
egység|n|unit; unity
egyszeri|adj|single; one-off
egyszerűen|adv|simply
egyúttal|adv|at the same time
együttérzés|n|sympathy
együttes|n|band; ensemble
együttműködés|n|cooperation
eh|interj|bah
ehelyett|adv|instead of this
ehető|adj|edible
ehhez|pron|to this; for this
éhség|n|hunger
éj|n|night (literary)
ejha|interj|wow; my word
éjjeli|adj|night; nightly
éjjel-nappal|adv|day and night
éjszakai|adj|night; nocturnal
ékezet|n|accent (on a letter)
ekkor|adv|at this time; then
ekkora|pron|this big
eközben|adv|meanwhile
ékszer|n|jewellery
eladás|n|sale
eladó|adj|for sale
elavult|adj|outdated
elefánt|n|elephant
elegáns|adj|elegant
elégedetlen|adj|dissatisfied
elegendő|adj|sufficient
elektromos|adj|electric
elektronikus|adj|electronic
élelmiszer|n|food; groceries
élelmiszerbolt|n|grocery shop
elem|n|element; battery
elemzés|n|analysis
élénk|adj|lively; vivid
elérhetetlen|adj|unreachable; unavailable
elérhető|adj|available; reachable
éles|adj|sharp
életforma|n|way of life
életkor|n|age
életmód|n|way of life
eleve|adv|from the start
eleven|adj|lively; alive
elfogadhatatlan|adj|unacceptable
elfogadható|adj|acceptable
elfogadott|adj|accepted
elhagyatott|adj|deserted
elhunyt|adj|deceased
elismerés|n|recognition
elismert|adj|recognised
eljegyzés|n|engagement
éljen|interj|long live; hurrah
elképzelés|n|idea; notion
elképzelhetetlen|adj|unimaginable
elkerülhetetlen|adj|unavoidable
ellátás|n|care; provision; board (meals)
ellenállás|n|resistance
ellenben|conj|on the other hand
ellene|pron|against him, her or it
ellenében|postp|in return for; against
ellenfél|n|opponent
elleni|adj|against; anti-
ellenkező|adj|opposite; contrary
ellenkezőleg|adv|on the contrary
ellenőr|n|inspector; ticket inspector
ellenőrzés|n|check; inspection
ellenőrző|n|school report book
ellenséges|adj|hostile
ellentét|n|opposite; conflict
ellentétes|adj|opposite
ellenvetés|n|objection
ellenzék|n|opposition (in politics)
elme|n|mind
elmélet|n|theory
elméleti|adj|theoretical
elnézés|n|pardon; forgiveness
elnöki|adj|presidential
élő|adj|living; live
előadó|n|performer; lecturer
előbbi|adj|the former
előbb-utóbb|adv|sooner or later
előétel|n|starter
előírás|n|regulation
előkelő|adj|distinguished; posh
elől|postp|from in front of; away from
előle|pron|away from him, her or it
előleg|n|advance payment; deposit
élőlény|n|living thing
előléptetés|n|promotion
előnyös|adj|advantageous
előrejelzés|n|forecast
előszoba|n|entrance hall
előtér|n|foreground; lobby
előtte|pron|in front of him, her or it; beforehand
előtti|adj|before; in front of
elővigyázatos|adj|cautious
előzetes|adj|preliminary
elseje|num|the first (of the month)
elsőbbség|n|priority; right of way
elsődleges|adj|primary
elsősorban|adv|primarily
elszánt|adj|determined
elterjedt|adj|widespread
eltűnt|adj|missing; vanished
elutasítás|n|rejection
elv|n|principle
elvégre|adv|after all
elveszett|adj|lost
élvezet|n|pleasure
élvezetes|adj|enjoyable
elviselhetetlen|adj|unbearable
elvtárs|n|comrade
emberi|adj|human
emberiség|n|humankind
emeleti|adj|upstairs; on the … floor
emellett|adv|besides this
emlékezet|n|memory
emlékezetes|adj|memorable
emlékeztető|n|reminder
emlékmű|n|monument; memorial
emléknap|n|day of remembrance
említett|adj|mentioned
ének|n|song; singing
énekes|n|singer
éneklés|n|singing
enélkül|adv|without this
engedelmes|adj|obedient
ennek|pron|to this; of this
ennél|pron|at this; than this
ennivaló|n|something to eat
enyhe|adj|mild
ennyire|adv|this much; so
ép|adj|intact; sound
eper|n|strawberry
építész|n|architect
epizód|n|episode
épp|adv|just; right now
éppenséggel|part|as it happens; if need be
ér|n|blood vessel; brook
erdei|adj|forest
érdek|n|interest (what benefits someone)
érdekében|postp|for the sake of; in order to
érdekelt|adj|concerned; having an interest
érdeklődés|n|interest; enquiry
érdem|n|merit
eredet|n|origin
eredetileg|adv|originally
érem|n|medal
erény|n|virtue
érett|adj|ripe; mature
érettségi|n|school-leaving exam
érintett|adj|affected; concerned
erkölcs|n|morals
erkölcsi|adj|moral
érme|n|coin
erőd|n|fortress
erőfeszítés|n|effort
erőszak|n|violence
erőszakos|adj|violent; pushy
erőteljes|adj|powerful
errefelé|adv|around here; this way
erről|pron|about this; from this direction
érted|pron|[informal] for you
értékes|adj|valuable
értekezlet|n|meeting (at work)
értéktelen|adj|worthless
értelmes|adj|intelligent; sensible
értelmetlen|adj|pointless; meaningless
értem|pron|for me
érthetetlen|adj|incomprehensible
érthető|adj|understandable
érv|n|argument (a reason)
érvényesség|n|validity
érvénytelen|adj|invalid
érzék|n|sense; flair
érzékeny|adj|sensitive
érzéketlen|adj|insensitive; numb
érzelem|n|emotion
érzelmi|adj|emotional
esedékes|adj|due
esetleges|adj|possible; any that may arise
esküdtszék|n|jury
esküt tesz|vphr|to take an oath
esőkabát|n|raincoat
esős|adj|rainy
est|n|evening; evening event
esténként|adv|in the evenings
északkelet|n|north-east
északnyugat|n|north-west
eszébe jut|vphr|to come to mind; to occur to someone
eszerint|adv|according to this; so then
eszköz|n|tool; device; means
eszméletlen|adj|unconscious; [informal] incredible
ettől|pron|from this
évad|n|season (of a series or theatre)
evangélikus|adj|Lutheran
evés|n|eating
évi|adj|annual
evőeszköz|n|cutlery
evőkanál|n|tablespoon
évszám|n|year (as a number)
évszázad|n|century
évtized|n|decade
extra|adj|extra
ezalatt|adv|meanwhile
ezáltal|adv|by this means
ezen|pron|on this
ezenkívül|adv|apart from this; in addition
ezentúl|adv|from now on
ezerkilencszáz|num|one thousand nine hundred
ezredes|n|colonel
ezt|pron|this (as the object)
ezúttal|adv|this time
ezüst|n|silver
ezzel|pron|with this
fagy|n|frost
fagyi|n|[informal] ice cream
fagyos|adj|frosty
fahéj|n|cinnamon
fair|adj|fair; sporting
faj|n|species; race
fájdalmas|adj|painful
fájdalomcsillapító|n|painkiller
fájl|n|file (on a computer)
falat|n|bite; mouthful
falusi|adj|village; rural
fánk|n|doughnut
fantasztikus|adj|fantastic
fantázia|n|imagination
fáradtság|n|tiredness
fárasztó|adj|tiring
farkas|n|wolf
farm|n|farm
farmer|n|jeans; farmer
farok|n|tail
farsang|n|carnival season
fasz|n|[vulgar] dick
fátyol|n|veil
fazék|n|cooking pot
fecske|n|swallow (the bird)
fedél|n|lid; cover; roof
fedélzet|n|deck
fedett|adj|covered; indoor
fegyelem|n|discipline
fegyveres|adj|armed
fehérbor|n|white wine
fehérje|n|protein; egg white
fehérnemű|n|underwear
fejében|postp|in return for
fejedelem|n|ruling prince
fejezet|n|chapter
fejfájás|n|headache
fejlesztés|n|development
fejlett|adj|developed; advanced
fejlődés|n|development; progress
fejsze|n|axe
fék|n|brake
fekete-fehér|adj|black-and-white
fél|n|half; party (to a dispute or contract)
fele|n|half of it
félelmetes|adj|frightening; formidable
felelősségteljes|adj|responsible
felelőtlen|adj|irresponsible
félénk|adj|shy
feleségül vesz|vphr|to marry (a woman)
felesleges|adj|unnecessary
felette|pron|above him, her or it
feletti|adj|above
félév|n|half-year; term
felfedezés|n|discovery
felfelé|adv|upwards
felháborító|adj|outrageous
felhasználó|n|user
felhasználónév|n|username
felhős|adj|cloudy
félig|adv|half; halfway
feljebb|adv|higher up
felkelés|n|uprising; getting up
felkészült|adj|well prepared
felkiáltójel|n|exclamation mark
fellebbezés|n|appeal (against a decision)
fellépés|n|appearance (on stage); manner
felmérés|n|survey
félóra|n|half an hour
felőle|pron|about him, her or it; as far as he or she cares
félre|prefix|aside; wrongly (félretesz, félreért)
félre|adv|aside
felség|n|majesty
felsőfokú|adj|higher (of education); advanced
felszállás|n|take-off; boarding
felszerelés|n|equipment
felszín|n|surface
felszínes|adj|superficial
felszólító mód|nphr|imperative
feltaláló|n|inventor
feltehetőleg|adv|presumably
féltékeny|adj|jealous
féltestvér|n|half-brother; half-sister
feltételes|adj|conditional
feltételes mód|nphr|conditional
feltétlen|adj|unconditional
feltétlenül|adv|definitely; without fail
feltéve|conj|provided (feltéve, hogy: provided that)
feltűnő|adj|conspicuous
felügyelet|n|supervision
felügyelő|n|inspector; supervisor
felül|postp|above; over (with -n)
felül|adv|on top
felvágott|n|cold cuts
felvétel|n|recording; admission
felvételi|n|entrance exam
fém|n|metal
fene|n|hell; damn (in mild curses: a fenébe)
fenék|n|bottom
fenn|adv|up; above
fenti|adj|above; above-mentioned
fényes|adj|bright; shiny
fényképész|n|photographer
fényképezőgép|n|camera
fenyő|n|pine; fir
féreg|n|worm
férfias|adj|manly
férjhez megy|vphr|to get married (of a woman)
fertőzés|n|infection
fertőzött|adj|infected
festék|n|paint
festett|adj|painted; dyed
festmény|n|painting
festő|n|painter
fésű|n|comb
fészek|n|nest
fesztivál|n|festival
feszült|adj|tense
feszültség|n|tension; voltage
fiatal|n|young person
fiatalabb|adj|younger
fiatalember|n|young man
fiatalkor|n|youth
fickó|n|fellow; guy
figyelembe vesz|vphr|to take into account
figyelmes|adj|attentive; considerate
figyelmeztetés|n|warning
fillér|n|fillér (a hundredth of a forint, no longer in use)
filozófia|n|philosophy
fiók|n|drawer; branch; account
fivér|n|[formal] brother
fizetett|adj|paid
fizika|n|physics
fizikai|adj|physical
fodrász|n|hairdresser
fogászat|n|dentistry; dental surgery
fogat mos|vphr|to brush one's teeth
fogfájás|n|toothache
fogkefe|n|toothbrush
fogkrém|n|toothpaste
fogó|n|pliers
fogoly|n|prisoner; partridge
fogság|n|captivity
fogva|postp|from (a time); by virtue of
fokhagyma|n|garlic
fokos|adj|of … degrees
fokozat|n|grade; degree; gear
folt|n|stain; patch
foltos|adj|stained; spotted
folyadék|n|liquid
folyamán|postp|during; in the course of
folyamat|n|process
folyamatos|adj|continuous
folyékony|adj|liquid; fluent
folytatás|n|continuation
folyton|adv|constantly
fonal|n|yarn; thread
font|n|pound (money or weight)
fordító|n|translator
fordítóiroda|n|translation agency
fordított|adj|reversed; translated
fordítva|adv|the other way round
fordulat|n|turn; turning point
forgalmi|adj|traffic
forgatókönyv|n|screenplay; scenario
forma|n|form; shape
forradalmi|adj|revolutionary
forrás|n|source; spring
fotel|n|armchair
fotó|n|photo
fotós|n|photographer
fő|n|person (in a headcount); head
főbérlő|n|landlord; landlady
főétel|n|main course
főiskola|n|college
főiskolai|adj|college
főként|adv|mainly
főképp|adv|mainly
főkonzul|n|consul general
főkonzulátus|n|consulate general
föl|prefix|up (the same as fel)
földalatti|n|underground (Budapest's oldest line)
földi|adj|earthly
földműves|n|farmer; farm worker
földönkívüli|adj|extraterrestrial
földrajz|n|geography
földrengés|n|earthquake
fölé|postp|to above; over
fölösleges|adj|unnecessary
fölötte|pron|above him, her or it
főnév|n|noun
főnévi igenév|nphr|infinitive
fönt|adv|up; above
főszerep|n|leading role
főszereplő|n|main character
főtér|n|main square
főtt|adj|boiled
főút|n|main road
főzelék|n|thick vegetable stew
főzés|n|cooking
franc|n|hell; damn (in curses: a francba)
franciául|adv|in French
frizura|n|hairstyle
fröccs|n|wine with soda water
fúj|interj|yuck
fura|adj|odd; [informal] weird
furgon|n|van
futár|n|courier
futás|n|running
futball|n|football
futó|n|runner; bishop (in chess)
függetlenség|n|independence
függő|adj|dependent; addicted; hanging
függöny|n|curtain
fülbevaló|n|earring
fülhallgató|n|earphones
fülke|n|booth; compartment
fürdőkád|n|bathtub
fürdőruha|n|swimsuit
fűrész|n|saw (the tool)
füst|n|smoke
fűszer|n|spice
fűszeres|adj|spicy; seasoned
galamb|n|pigeon; dove
galéria|n|gallery
garancia|n|guarantee
garázs|n|garage
gát|n|dam; dyke
gatya|n|underpants; [informal] trousers
gazda|n|farmer; owner
gazdaság|n|economy; farm
gazdasági|adj|economic
gazember|n|scoundrel
gázolaj|n|diesel
gén|n|gene
generáció|n|generation
genetika|n|genetics
gerinc|n|spine
gesztenye|n|chestnut
gimi|n|[informal] grammar school
gitár|n|guitar
globális|adj|global
gluténmentes|adj|gluten-free
gól|n|goal (scored)
gólya|n|stork
golyó|n|ball; bullet
gomba|n|mushroom
gombóc|n|dumpling; scoop
gondatlan|adj|negligent
gondnok|n|caretaker
gondos|adj|careful; attentive
gonosz|adj|evil; wicked
goromba|adj|rude
gödör|n|pit
gömb|n|sphere
göndör|adj|curly
görbe|adj|crooked; curved
görögdinnye|n|watermelon
görögkatolikus|adj|Greek Catholic
gőz|n|steam
gramm|n|gram
gratuláció|n|congratulations
gróf|n|count; earl
gulyásleves|n|goulash soup
gumi|n|rubber; tyre
gusztustalan|adj|disgusting
gyakorlás|n|practice
gyakorlati|adj|practical
gyakorlatilag|adv|practically
gyakornok|n|trainee
gyalogos|n|pedestrian
gyám|n|guardian
gyanú|n|suspicion
gyanús|adj|suspicious
gyanúsított|n|suspect
gyapjú|n|wool
gyász|n|mourning
gyáva|adj|cowardly
gyémánt|n|diamond
gyengéd|adj|tender; gentle
gyerekes|adj|childish
gyerekszoba|n|children's room
gyermekkor|n|childhood
gyík|n|lizard
gyilkos|adj|murderous; deadly
gyilkos|n|murderer
gyilkosság|n|murder
gyógyfürdő|n|thermal spa
gyógyszerész|n|pharmacist
gyomor|n|stomach
gyorsvonat|n|fast train
gyöngy|n|pearl; bead
győzelem|n|victory
győztes|n|winner
gyufa|n|match (for lighting)
gyűjtemény|n|collection
gyülekezet|n|congregation
gyűlölet|n|hatred
gyümölcslé|n|fruit juice
hab|n|foam; whipped cream
habár|conj|although
had|n|army
hadnagy|n|lieutenant
hadsereg|n|army
hajlamos|adj|inclined; prone
hajléktalan|adj|homeless
hajnali|adj|dawn; early-morning
hajrá|interj|come on; go for it
hajszárító|n|hairdryer
hála|n|gratitude
hálaadás|n|thanksgiving
haladék|n|extension (of a deadline)
haladó|adj|advanced; progressive
halálos|adj|deadly; fatal
halálozás|n|death (in official use)
halász|n|fisherman
halászlé|n|fish soup with paprika
hálátlan|adj|ungrateful
halhatatlan|adj|immortal
halk|adj|quiet; soft
halkan|adv|quietly; softly
hallgató|n|university student; listener
háló|n|net
halom|n|heap; mound
halott|n|dead person
halotti anyakönyvi kivonat|nphr|death certificate
hálózat|n|network
halvány|adj|pale; faint
hamburger|n|hamburger
hamu|n|ash
hangrend|n|vowel harmony class
hangsúly|n|stress; emphasis
hangszer|n|musical instrument
hangya|n|ant
hányadika|pron|which day of the month
hanyag|adj|careless
hányan|adv|how many (people)
hányinger|n|nausea
hánykor|adv|at what time
harag|n|anger
harang|n|bell
harc|n|fight; struggle
harci|adj|combat; battle
harcos|n|warrior
harisnya|n|tights; stockings
harmad|num|third (the fraction)
harmadszor|adv|for the third time; thirdly
hárman|num|three (people); the three of us, you or them
hármas|adj|number three; triple
harmincadik|num|thirtieth
háromszáz|num|three hundred
háromszor|adv|three times
háromszög|n|triangle
hasmenés|n|diarrhoea
használat|n|use
használható|adj|usable
haszon|n|profit; benefit
haszontalan|adj|useless
hatalom|n|power
hatály|n|force (of a law)
hatályba lép|vphr|to come into force
határátkelő|n|border crossing
határon túli|phr|from beyond the border (of Hungarians in neighbouring countries)
határozószó|n|adverb
határozott|adj|decisive; definite
hatáskör|n|authority; remit
hatásos|adj|effective
hatékony|adj|efficient; effective
hátizsák|n|rucksack
hatodik|num|sixth
hatos|adj|number six
hátralévő|adj|remaining
hátrány|n|disadvantage
háttér|n|background
hatvan|num|sixty
hattyú|n|swan
havas|adj|snowy
haver|n|mate; [informal] buddy
havi|adj|monthly
haza|prefix|home (hazamegy, hazahoz)
hazafelé|adv|on the way home
hazafi|n|patriot
hazai|adj|domestic; home
házaspár|n|married couple
házassági|adj|marriage; marital
házassági név|nphr|married name
házasságkötés|n|marriage (the act)
házasságlevél|n|marriage certificate (old term)
házasságot köt|vphr|to marry; to contract a marriage
házelnök|n|Speaker (of parliament)
háziállat|n|pet; domestic animal
háziasszony|n|housewife; hostess
házi feladat|nphr|homework
házigazda|n|host
házimunka|n|housework
háziorvos|n|family doctor; GP
háztartás|n|household
háztartásbeli|n|homemaker
hazug|adj|lying; untruthful
hazugság|n|lie
házszám|n|house number
hé|interj|hey
hegedű|n|violin
hegyes|adj|pointed; mountainous
hegység|n|mountain range
héj|n|peel; shell; crust
helikopter|n|helicopter
helló|interj|hello
helyesen|adv|correctly
helyesírás|n|spelling
helyet foglal|vphr|to take a seat
helyette|pron|instead of him, her or it
helyettes|n|deputy; substitute
helyiség|n|room; premises
helyjegy|n|seat reservation
helyszín|n|scene; venue
helytelen|adj|incorrect; improper
hentes|n|butcher
herceg|n|prince; duke
hercegnő|n|princess; duchess
hetedik|num|seventh
hetes|adj|number seven; … weeks old
heti|adj|weekly
hétköznap|n|weekday
hétköznapi|adj|everyday; weekday
hétvégi|adj|weekend
hetven|num|seventy
heves|adj|fierce; violent
hiábavaló|adj|futile
hiány|n|lack; shortage
hiányos|adj|incomplete
hiányzó|adj|missing; absent
hibás|adj|faulty; at fault
hibátlan|adj|flawless
hideg|n|the cold
higgadt|adj|calm; composed
hihető|adj|believable
hím|adj|male (of an animal)
híradó|n|news programme
hirdetés|n|advertisement
hírhedt|adj|notorious
hírnév|n|fame; reputation
hisz|conj|since; after all (short for hiszen)
hit|n|faith; belief
hitel|n|credit; loan
hiteles fordítás|nphr|certified translation
hitelesítés|n|certification; authentication
hiteles másolat|nphr|certified copy
hitelkártya|n|credit card
hiú|adj|vain
hívás|n|call
hivatali|adj|office; official
hivatalnok|n|official; clerk
hivatalosan|adv|officially
hivatásos|adj|professional
hívő|n|believer
hm|interj|hmm
hmm|interj|hmm
hódoltság|n|the Ottoman occupation of Hungary
hóesés|n|snowfall
hófehér|adj|snow-white
hogyha|conj|if
hogyhogy|adv|how come
hogy vagy|phr|[informal] how are you?
holló|n|raven
holmi|n|things; belongings
holnapi|adj|tomorrow's
holott|conj|even though; whereas
holt|adj|dead
holttest|n|corpse
homályos|adj|dim; vague
homlok|n|forehead
homok|n|sand
honlap|n|website
honosítási kérelem|nphr|application for naturalisation
hontalan|adj|stateless
honvágy|n|homesickness
honvédség|n|Hungarian Defence Forces
hoppá|interj|oops
hordó|n|barrel
horgászat|n|angling
horog|n|hook
horvátul|adv|in Croatian
hossz|n|length
hosszabb|adj|longer
hotel|n|hotel
hová|adv|where to
hozzá|prefix|to; in addition (hozzáad, hozzászól)
hozzád|pron|to you; [informal] to your place
hozzáférés|n|access
hozzájuk|pron|to them; to their place
hozzám|pron|to me; to my place
hozzánk|pron|to us; to our place
hozzátok|pron|to you; to your place (several people)
hő|n|heat
hőmérséklet|n|temperature
hőség|n|heat; hot weather
hősies|adj|heroic
hú|interj|wow; phew
hulla|n|corpse
hulladék|n|waste
hullám|n|wave
humor|n|humour
hun|n|Hun
hurrá|interj|hurray
húsleves|n|clear meat soup
húsvéti|adj|Easter
huszadik|num|twentieth
huszár|n|hussar
húszas|adj|number twenty
huszonegy|num|twenty-one
huszonegyedik|num|twenty-first
huszonharmadik|num|twenty-third
huszonhárom|num|twenty-three
huszonkettő|num|twenty-two
huszonöt|num|twenty-five
hű|interj|wow
hű|adj|faithful
hűha|interj|wow; oh my
hülye|adj|[informal] stupid; [informal] idiotic (rude)
hülyeség|n|nonsense; [informal] stupid thing
hűség|n|loyalty
hűséges|adj|loyal; faithful
hűtlen|adj|unfaithful
hűtőszekrény|n|refrigerator
ide|prefix|here; over here (idejön, idead)
ideális|adj|ideal
ideg|n|nerve
idegen|n|stranger
idegenvezető|n|tour guide
idegesítő|adj|annoying
idei|adj|this year's
ide-oda|adv|to and fro
idézet|n|quotation
idióta|adj|idiotic
időközben|adv|in the meantime
időnként|adv|from time to time
időpontfoglalás|n|booking an appointment
idősebb|adj|older
időszak|n|period
idővel|adv|in time; eventually
ifjú|adj|[formal] young
ifjúság|n|youth
igaza van|vphr|to be right
igazgatóság|n|directorate; board of directors
igazságos|adj|just; fair
igazságszolgáltatás|n|justice system
igazságtalan|adj|unjust; unfair
igeidő|n|tense
igekötő|n|verbal prefix
igencsak|adv|rather; very much
igenis|part|yes, sir; indeed it is
igény|n|demand; claim
igénybe vesz|vphr|to make use of
ígéretes|adj|promising
ijedt|adj|frightened
ijesztő|adj|frightening
iker|n|twin
ikertestvér|n|twin brother; twin sister
illegális|adj|illegal
illetékes|adj|competent; in charge
illetlen|adj|improper
illető|n|the person in question
illetőség|n|legal domicile (in old documents)
illő|adj|fitting; proper
ilyenkor|adv|at such times; at this time of day or year
ima|n|prayer
íme|interj|here is; behold
imént|adv|a moment ago
immár|adv|by now
indián|n|Native American
indíték|n|motive
indok|n|reason; grounds
influenza|n|flu
infó|n|[informal] info
informatika|n|information technology
informatikus|n|IT specialist
ingatlan|n|property; real estate
injekció|n|injection
intenzív|adj|intensive
intézet|n|institute
intézmény|n|institution
ipar|n|industry
ipari|adj|industrial
iránta|pron|towards him, her or it (of feelings)
iránti|adj|towards; for
iránytű|n|compass
írás|n|writing
írásban|adv|in writing
irigy|adj|envious
íróasztal|n|desk
irodalmi|adj|literary
iskolai|adj|school
iskolás|n|schoolchild
ismerős|adj|familiar
istálló|n|stable
Isten éltessen|phr|many happy returns
Isten hozott|phr|welcome (to one person, informal)
Isten hozta|phr|welcome (to one person, formal)
isteni|adj|divine; heavenly
iszonyú|adj|terrible
itallap|n|drinks menu
ítélet|n|verdict; judgement
ittas|adj|under the influence of alcohol
itteni|adj|of this place; local
izé|n|[informal] thingy
izgalom|n|excitement
izgatott|adj|excited
ízletes|adj|tasty
izmos|adj|muscular
izom|n|muscle
izzó|n|light bulb
ja|interj|yeah; [informal] oh, I see
járás|n|district (part of a county); gait
járda|n|pavement
jármű|n|vehicle
járőr|n|patrol
jártas|adj|experienced; well versed
járvány|n|epidemic
játékos|n|player
játszótér|n|playground
jé|interj|gosh; look at that
jeges|adj|icy; iced
jéghideg|adj|ice-cold
jegypénztár|n|ticket office
jegyzet|n|note
jegyző|n|town clerk; chief administrator
jegyzőkönyv|n|minutes; official record
jelen|adj|present
jelen|n|the present
jelenet|n|scene
jelen idő|nphr|present tense
jelenlét|n|presence
jelenség|n|phenomenon
jelentéktelen|adj|insignificant
jelentős|adj|significant
jelentőség|n|significance
jellegzetes|adj|characteristic
jellemző|adj|characteristic; typical
jelmez|n|costume
jelölt|n|candidate
jelvény|n|badge
jelzálog|n|mortgage
jelzés|n|signal; marking
jelzőlámpa|n|traffic light
jen|n|yen
jobbkezes|adj|right-handed
jobbulást|phr|get well soon
jó éjszakát|phr|good night
jó estét|phr|good evening
jó étvágyat|phr|enjoy your meal
jóga|n|yoga
jogállam|n|state under the rule of law
jogar|n|sceptre
jogász|n|lawyer; jurist
joghurt|n|yoghurt
jogi|adj|legal
jogos|adj|justified; rightful
jogosult|adj|entitled
jogszabály|n|legal regulation
jó hétvégét|phr|have a good weekend
jóindulatú|adj|well-meaning; benign
jóképű|adj|handsome
jól érzi magát|vphr|to feel well; to have a good time
jólét|n|prosperity; welfare
jó napot|phr|hello; good day
jó napot kívánok|phr|good morning; good afternoon (polite)
jópofa|adj|[informal] funny
jó reggelt|phr|good morning
jóság|n|goodness
jó szórakozást|phr|have fun
jótékony|adj|charitable; beneficial
jó utat|phr|have a good journey
józan|adj|sober; sensible
jövedelem|n|income
jövőbeli|adj|future
jövő idő|nphr|future tense
juh|n|sheep
jutalom|n|reward
kábel|n|cable
kábítószer|n|drug (narcotic)
kacsa|n|duck
kád|n|bathtub
kagyló|n|shell; mussel; receiver (of a phone)
kaja|n|food; [informal] grub
kakaó|n|cocoa
kakas|n|cockerel
kalács|n|sweet plaited loaf
kaland|n|adventure
kalap|n|hat
kalapács|n|hammer
kalauz|n|conductor (on a train); guide
kalóz|n|pirate
kályha|n|stove (for heating)
kamasz|n|teenager
kamat|n|interest (on money)
kamera|n|camera (film or video)
kamion|n|articulated lorry
kampány|n|campaign
kamra|n|pantry; chamber
kamu|adj|fake; bogus (slang)
kánikula|n|heatwave
kanna|n|can; jug
kanyar|n|bend
káosz|n|chaos
kapcsán|postp|in connection with
kapcsolatos|adj|related; connected
kapcsoló|n|switch
kapitány|n|captain
kápolna|n|chapel
kapor|n|dill
karácsonyfa|n|Christmas tree
karácsonyi|adj|Christmas
karakter|n|character
karantén|n|quarantine
karcsú|adj|slim
kard|n|sword
karfiol|n|cauliflower
karkötő|n|bracelet
karom|n|claw
karóra|n|wristwatch
káros|adj|harmful
karrier|n|career
kártérítés|n|compensation
kastély|n|mansion; palace; castle (unfortified)
kasza|n|scythe
katasztrófa|n|disaster
kategória|n|category
katolikus|adj|Catholic
katonai|adj|military
katonaság|n|army; military service
kaució|n|deposit (for a rental)
kb.|adv|approx. (short for körülbelül)
kecske|n|goat
kedvelt|adj|popular; well-liked
kedvesség|n|kindness
kedvező|adj|favourable
kefe|n|brush
kegyelem|n|mercy; pardon
kegyetlen|adj|cruel
keksz|n|biscuit
keltezés|n|date and place (on a document)
kém|n|spy
kémény|n|chimney
kémia|n|chemistry
kémiai|adj|chemical
kemping|n|campsite
kendő|n|headscarf; cloth
kenőcs|n|ointment
kényelem|n|comfort
kényelmetlen|adj|uncomfortable
kényszer|n|compulsion
kénytelen|adj|forced; having no choice
képernyő|n|screen
képeslap|n|postcard
képesség|n|ability
képregény|n|comic
képtelen|adj|unable; absurd
képzelet|n|imagination
képzeletbeli|adj|imaginary
képzés|n|training
képzett|adj|trained; qualified
kérdéses|adj|in question; doubtful
kérdőjel|n|question mark
kerek|adj|round
kerék|n|wheel
kerékpár|n|bicycle
kerékpárút|n|cycle path
keresett|adj|sought after; wanted
kereskedelem|n|trade
kereskedelmi|adj|commercial
kereskedő|n|merchant; dealer
kereső|n|search engine; earner
kereszt|n|cross
keresztanya|n|godmother
keresztapa|n|godfather
keresztelő|n|christening
keresztény|adj|Christian
kereszteződés|n|junction
keresztszülő|n|godparent
keresztyén|adj|Christian (in Protestant use)
keret|n|frame
kerítés|n|fence
kertes ház|nphr|house with a garden
kertész|n|gardener
kertészkedés|n|gardening
kerületi|adj|of the district
későbbi|adj|later
késői|adj|late
készen|adv|ready; finished
készenlét|n|readiness; standby
készlet|n|set; stock
készülék|n|appliance; device
kétezer|num|two thousand
kétféle|adj|two kinds of
kétnyelvű|adj|bilingual
ketrec|n|cage
kétség|n|doubt
kétségbeesett|adj|desperate; in despair
kétséges|adj|doubtful
kétségkívül|adv|undoubtedly
kétségtelen|adj|undoubted
kétszáz|num|two hundred
ketté|adv|in two
ketten|num|two (people); the two of us, you or them
kettes|adj|number two
kettős|adj|double; dual
kettős kereszt|nphr|double cross (in the coat of arms)
keverék|n|mixture
kevésbé|adv|less
kevesebb|num|fewer; less
kevesen|num|few people
keveset|adv|little; not much
kezdeti|adj|initial
kezdő|adj|beginner's; initial
kezdő|n|beginner
kezelés|n|treatment; handling
kezét csókolom|phr|hello (a man's polite greeting to a woman)
kézi|adj|manual; hand
kézilabda|n|handball
kézírás|n|handwriting
kiadás|n|expense; edition
kiadó|adj|to let; for rent
kiadó|n|publisher
kicsoda|pron|who (emphatic)
kié|pron|whose
kiegészítés|n|addition; supplement
kiegyezés|n|compromise (especially that of 1867 with Austria)
kielégítő|adj|satisfactory
kiemelkedő|adj|outstanding
kifelé|adv|outwards
kifli|n|crescent roll
kifogás|n|excuse; objection
kígyó|n|snake
kihívás|n|challenge
kikötő|n|harbour; port
kilencedik|num|ninth
kilences|adj|number nine
kilencven|num|ninety
kilencszáz|num|nine hundred
kilincs|n|door handle
kincs|n|treasure
kinek|pron|to whom; whose
kinézet|n|appearance; looks
kinn|adv|outside
kínos|adj|embarrassing; awkward
kinti|adj|outside; outdoor
királyi|adj|royal
királyné|n|queen (a king's wife)
királynő|n|queen (reigning)
királyság|n|kingdom
kisasszony|n|miss; young lady
kisbaba|n|baby
kisbetű|n|small letter
kisebb|adj|smaller
kísérlet|n|experiment; attempt
kísérő|n|companion; escort
kísértet|n|ghost
kisgyerek|n|small child
kiskutya|n|puppy
kissé|adv|slightly
kisváros|n|small town
kiszámíthatatlan|adj|unpredictable
kit|pron|whom
kitartás|n|perseverance
kitartó|adj|persistent
kitűnő|adj|excellent
kitüntetés|n|award; decoration
kiütés|n|rash; knockout
kívánatos|adj|desirable
kivándorlás|n|emigration
kivándorló|n|emigrant
kívánság|n|wish
kivel|pron|with whom
kivételes|adj|exceptional
kívül|adv|outside; on the outside
kívülről|adv|by heart; from outside
kizárólag|adv|exclusively
klassz|adj|great; [informal] cool
klasszikus|adj|classical; classic
klinika|n|clinic
klub|n|club
kóbor|adj|stray
kocka|n|cube; dice
kockás|adj|checked
kockázat|n|risk
kockázatos|adj|risky
kód|n|code
koktél|n|cocktail
kóla|n|cola
koldus|n|beggar
kollégium|n|hall of residence
kolostor|n|monastery
kóma|n|coma
kommunikáció|n|communication
kommunista|adj|communist
kommunizmus|n|communism
komolyan|adv|seriously
komp|n|ferry
kompromisszum|n|compromise
konferencia|n|conference
konfliktus|n|conflict
konkrét|adj|specific; concrete
konnektor|n|power socket
konténer|n|container; skip
kontinens|n|continent
konzerv|n|tinned food
konzervatív|adj|conservative
konzuli|adj|consular
kopasz|adj|bald
koponya|n|skull
koporsó|n|coffin
kór|n|disease
korábbi|adj|earlier; previous
korai|adj|early
korlát|n|railing; limit
korlátlan|adj|unlimited
korlátozott|adj|limited
kormányhivatal|n|government office
kormányzó|n|governor; regent
korom|n|soot
koronázás|n|coronation
korrekt|adj|fair; proper
korrupció|n|corruption
korsó|n|beer mug; jug
korszak|n|era
korty|n|sip; gulp
kórus|n|choir
kosár|n|basket
kosárlabda|n|basketball
koszorú|n|wreath
koszos|adj|dirty; grubby
kovács|n|blacksmith
köcsög|n|earthenware jug; [vulgar] bastard (an insult)
ködös|adj|foggy
köhögés|n|cough
kölcsön|adv|on loan
kölcsönös|adj|mutual
költészet|n|poetry
költözés|n|moving house
költségvetés|n|budget
kölyök|n|kid; pup; cub
kőműves|n|bricklayer
könny|n|tear (from crying)
könnyebb|adj|easier; lighter
könnyed|adj|light; easy-going
könnyedén|adv|with ease
könyök|n|elbow
könyvelő|n|accountant
könyvesbolt|n|bookshop
könyvespolc|n|bookshelf
könyvtáros|n|librarian
köpeny|n|gown; cloak
körbe|adv|round; in a circle
köré|postp|to around
köret|n|side dish
körforgalom|n|roundabout
környezet|n|environment; surroundings
környezetvédelem|n|environmental protection
köröm|n|nail (of a finger or toe)
körút|n|boulevard; tour
körül|prefix|round (körülnéz)
körüli|adj|around
körülmény|n|circumstance
körülötte|pron|around him, her or it
körzet|n|district; zone
körzeti|adj|district
kösz|interj|[informal] thanks
köszönés|n|greeting
köszönet|n|thanks
köszönöm szépen|phr|thank you very much
kötél|n|rope
köteles|adj|obliged
kötelezettség|n|obligation
kötés|n|bandage; knitting
kötőjel|n|hyphen
kötőszó|n|conjunction
következmény|n|consequence
következtében|postp|as a result of
köz|n|lane; interval; the public
közben|adv|meanwhile
közbiztonság|n|public safety
közelebb|adv|closer
közelebbi|adj|nearer; more detailed
közelgő|adj|approaching
közeljövő|n|the near future
középen|adv|in the middle
közepes|adj|medium; mediocre
közepette|postp|amid
középfokú|adj|secondary; intermediate
középiskolás|n|secondary school pupil
középkor|n|the Middle Ages
középkori|adj|medieval
középpont|n|centre; focus
középső|adj|middle
közgazdász|n|economist
közigazgatás|n|public administration
közismert|adj|widely known
közlekedés|n|transport; traffic
közlemény|n|announcement; reference (on a bank transfer)
közmondás|n|proverb
közönség|n|audience
közönséges|adj|ordinary; vulgar
közötti|adj|between
központi|adj|central
közte|pron|between it (and something); among them
közülük|pron|from among them
közvélemény|n|public opinion
község|n|village; municipality
kreatív|adj|creative
krém|n|cream (for the skin or in a cake)
kristály|n|crystal
kritika|n|criticism; review
kritikus|adj|critical
krokodil|n|crocodile
krónikus|adj|chronic
kudarc|n|failure
kuka|n|dustbin
kukac|n|worm; at sign (@)
kukorica|n|maize; sweetcorn
kulturális|adj|cultural
kunyhó|n|hut
kupa|n|cup (a trophy)
kurva|n|[vulgar] whore; [vulgar] fucking (for emphasis)
kút|n|well (for water)
kutatás|n|research; search
kutató|n|researcher
küldetés|n|mission
küldött|n|delegate
külföldi|n|foreigner
külföldön|adv|abroad
külföldre|adv|abroad (of going there)
külképviselet|n|diplomatic mission
különféle|adj|various
külső|adj|outer; external
külügyminiszter|n|foreign minister
külügyminisztérium|n|foreign ministry
külváros|n|suburb
kürtőskalács|n|chimney cake
küszöb|n|threshold
küzdelem|n|struggle
lábas|n|saucepan
labdarúgás|n|football
lábfej|n|foot
lábnyom|n|footprint
labor|n|lab
laboratórium|n|laboratory
lábujj|n|toe
láda|n|chest; crate
lágy|adj|soft
lak|n|dwelling (literary)
lakat|n|padlock
lakatlan|adj|uninhabited
lakhatás|n|housing
lakhely|n|place of residence
lakó|n|resident
lakókocsi|n|caravan
lakoma|n|feast
lakosság|n|population
lakótelep|n|housing estate
laktózmentes|adj|lactose-free
lám|interj|you see; there you are
lánc|n|chain
láng|n|flame
lángos|n|lángos (deep-fried flatbread)
langyos|adj|lukewarm
lap|n|sheet; page; newspaper; card
lapát|n|shovel
lapos|adj|flat
laptop|n|laptop
lassabban|adv|more slowly
láthatatlan|adj|invisible
látható|adj|visible
látnivaló|n|sight; attraction
látogatás|n|visit
látogató|n|visitor
látomás|n|vision
látszat|n|appearance; semblance
látszólag|adv|seemingly
látvány|n|sight; spectacle
látványos|adj|spectacular
laza|adj|loose; relaxed
lazac|n|salmon
lázas|adj|feverish
lázmérő|n|clinical thermometer
lé|n|juice; liquid
leány|n|girl; [formal] daughter
leánykori név|nphr|maiden name
lecsó|n|lecsó (pepper and tomato stew)
leendő|adj|future; prospective
lefelé|adv|downwards
legalábbis|adv|at least; at any rate
legális|adj|legal
legenda|n|legend
legendás|adj|legendary
legény|n|lad; young man
legénység|n|crew
legfiatalabb|adj|youngest
legfontosabb|adj|most important
légi|adj|air; aerial
legidősebb|adj|oldest
leginkább|adv|most of all
legjobban|adv|best; most
legkisebb|adj|smallest; youngest (child)
légkondi|n|[informal] air conditioning
légkondicionáló|n|air conditioner
legkorábban|adv|at the earliest
légkör|n|atmosphere
legközelebbi|adj|nearest; next
legmagasabb|adj|highest; tallest
legnagyobb|adj|biggest
legszebb|adj|most beautiful
legtöbb|num|most
legutóbb|adv|last time; most recently
légzés|n|breathing
legyen szíves|phr|[formal] please
légyszi|part|[informal] please
légy szíves|phr|[informal] please
lehető|adj|possible (a lehető legjobb: the best possible)
lehetőleg|adv|if possible
lehetővé tesz|vphr|to make possible
leírás|n|description
lejárat|n|expiry; way down
lejárt|adj|expired
lejjebb|adv|lower down
lekvár|n|jam
lélegzet|n|breath
lelet|n|medical report; find
lelkes|adj|enthusiastic
lelkész|n|pastor
lelki|adj|spiritual; emotional
lelkiismeret|n|conscience
lemez|n|record; disc; sheet (of metal)
len|n|flax
lencse|n|lentil; lens
lenn|adv|down; below
lenti|adj|below; lower
lény|n|being; creature
lényeges|adj|essential
lényegtelen|adj|unimportant
lépcsőház|n|stairwell
lepedő|n|bed sheet
lepke|n|butterfly; moth
lét|n|existence
letartóztatás|n|arrest
letelepedés|n|settling; permanent residence
létesítmény|n|facility
létfontosságú|adj|vital
létra|n|ladder
lévő|adj|being; located
liba|n|goose
liberális|adj|liberal
lila|adj|purple
limonádé|n|lemonade
link|n|link (on the web)
locsolkodás|n|Easter Monday sprinkling (a folk custom)
logika|n|logic
logikus|adj|logical
lopás|n|theft
lord|n|lord (the British title)
lottó|n|lottery
lovag|n|knight
lovas|n|rider; horseman
lövés|n|shot
luxus|n|luxury
maci|n|teddy bear
ma este|phr|tonight
mag|n|seed; core
magában|adv|to oneself; by itself
magabiztos|adj|self-confident
magánélet|n|private life
magánhangzó|n|vowel
magánügy|n|private matter
magány|n|loneliness
magasság|n|height
magatok|pron|yourselves
magától|pron|by itself; of one's own accord
magazin|n|magazine
mágia|n|magic
maguk|pron|themselves; you (several people, formal)
magunk|pron|ourselves
magyar|n|Hungarian (the person or the language)
magyarság|n|Hungarians as a people; being Hungarian
máj|n|liver
majom|n|monkey
mák|n|poppy seed
makacs|adj|stubborn
malac|n|piglet
málna|n|raspberry
malom|n|mill
mama|n|mum; granny
mandula|n|almond; tonsil
manó|n|elf
maradandó|adj|lasting
maradék|n|leftovers; remainder
maradvány|n|remains; remnant
marha|n|cattle; beef; [informal] idiot
marhahús|n|beef
márka|n|brand
már nem|phr|no longer
márpedig|conj|and yet; but the fact is
másfajta|pron|a different kind of
máshogy|adv|differently
máshonnan|adv|from somewhere else
máshova|adv|to somewhere else
másként|adv|differently
másnapos|adj|hungover
másodlagos|adj|secondary
másodszor|adv|for the second time; secondly
másrészt|adv|on the other hand
mássalhangzó|n|consonant
másutt|adv|elsewhere
maszk|n|mask
masszázs|n|massage
matek|n|[informal] maths
matematika|n|mathematics
matrac|n|mattress
matrica|n|sticker; motorway vignette
maximális|adj|maximum
mazsola|n|raisin
medence|n|pool; basin
média|n|the media
medve|n|bear
megállapodás|n|agreement
megbízás|n|commission; assignment
megbízhatatlan|adj|unreliable
megegyezés|n|agreement
még egyszer|phr|once more
megélhetés|n|livelihood
megemlékezés|n|commemoration
megengedett|adj|permitted
megfázás|n|cold; chill
megfigyelés|n|observation; surveillance
meggondolatlan|adj|rash; thoughtless
meghallgatás|n|hearing; audition
meghitt|adj|intimate; cosy
meghívó|n|invitation card
mégiscsak|adv|after all; all the same
megjegyzés|n|remark
megjelenés|n|appearance; publication
megkönnyebbülés|n|relief
meglepett|adj|surprised
meglepő|adj|surprising
még mindig|phr|still
még nem|phr|not yet
mégpedig|conj|namely; and what is more
mégsem|conj|still not; not after all
megszállott|adj|obsessed
megszokott|adj|usual; familiar
megyei|adj|county
megyeszékhely|n|county seat
meggy|n|sour cherry
meggyőző|adj|convincing
méh|n|bee; womb
meleg|n|warmth; heat
mell|n|breast; chest
mellékes|adj|incidental; unimportant
melléknév|n|adjective
mellény|n|waistcoat
mellesleg|adv|incidentally
mellette|pron|next to him, her or it; in favour of it
mellettem|pron|next to me
melletti|adj|next to
mellkas|n|chest
mellől|postp|from beside
melltartó|n|bra
meló|n|work; job (slang)
méltó|adj|worthy
mely|pron|[formal] which
memória|n|memory
menedék|n|shelter; refuge
menedzser|n|manager
menekült|n|refugee
menet|n|march; course; round
menetjegy|n|travel ticket
menő|adj|cool; [informal] trendy
mentális|adj|mental
mentes|adj|free from; exempt
mentőautó|n|ambulance
mentség|n|excuse
menü|n|set meal; menu (on a screen)
meny|n|daughter-in-law
menny|n|heaven
mennydörgés|n|thunder
mennyezet|n|ceiling
mennyiség|n|quantity
mennyország|n|heaven
meredek|adj|steep
méreg|n|poison; anger
merész|adj|daring
méretű|adj|-sized
merev|adj|stiff; rigid
mérföld|n|mile
mérkőzés|n|match (in sport)
mérleg|n|scales; balance sheet
mérték|n|measure; extent
merthogy|conj|because; since
mester|n|master; craftsman
mesterséges|adj|artificial
mész|n|lime (the mineral)
messzi|adj|distant
messzire|adv|far; a long way
mettől|adv|from when; from where
mez|n|shirt (of a sports team)
mező|n|field
mezőgazdaság|n|agriculture
meztelen|adj|naked
mialatt|conj|while
miatta|pron|because of him, her or it
miattam|pron|because of me
miből|pron|out of what
mielőbb|adv|as soon as possible
miféle|pron|what sort of
mígnem|conj|until finally
mihelyt|conj|as soon as
miként|adv|how; in what way
mikrofon|n|microphone
Mikulás|n|Saint Nicholas (who brings presents on 6 December)
milliárd|num|billion
milliméter|n|millimetre
milliomos|n|millionaire
minap|adv|the other day
mindaddig|adv|until then; for as long (as)
mindannyian|pron|all of us, you or them
mindaz|pron|all that
mindazonáltal|adv|nevertheless
mindenáron|adv|at all costs
minden bizonnyal|phr|in all likelihood
mindenekelőtt|adv|above all; first of all
mindenesetre|adv|in any case
mindenfelé|adv|in all directions
mindenféle|pron|all kinds of
mindenhová|adv|to everywhere
minden jót|phr|all the best
mindenképpen|adv|by all means; in any case
mindennapi|adj|everyday
mindennapos|adj|everyday; common
mindenszentek|n|All Saints' Day
mindenütt|adv|everywhere
mindez|pron|all this
mindhárom|pron|all three
mindnyájan|pron|all of us, you or them
mindörökké|adv|for ever and ever
mindössze|adv|only; a mere
mindvégig|adv|all along
minek|pron|what for; to what
minél|conj|the (more …, the …); as … as possible
minimális|adj|minimal
miniszter|n|minister
minisztérium|n|ministry
minőség|n|quality
minőségi|adj|high-quality
minta|n|pattern; sample
mintegy|part|about; as it were
minthogy|conj|since; seeing that
mintsem|conj|rather than
mínusz|adv|minus
mire|conj|by the time that; for what; onto what
miről|pron|about what
mise|n|mass (in church)
miszerint|conj|according to which; to the effect that
mit|pron|what (as the object)
mítosz|n|myth
mi újság|phr|what's new?
mobiltelefon|n|mobile phone
mocsár|n|marsh
mocskos|adj|filthy
mocsok|n|filth
modell|n|model
modern|adj|modern
modor|n|manners
mogorva|adj|sullen
mogyoró|n|hazelnut; peanut
mohó|adj|greedy
móka|n|fun
mókás|adj|funny
mókus|n|squirrel
monda|n|legend
mondanivaló|n|what one has to say; message
monitor|n|monitor
mosás|n|washing
mosoda|n|laundry
mosogató|n|kitchen sink
mosogatógép|n|dishwasher
mosógép|n|washing machine
mosópor|n|washing powder
mostanáig|adv|until now
mostani|adj|present; current
mostanra|adv|by now
mostanság|adv|nowadays
mostantól|adv|from now on
mostohaanya|n|stepmother
mostohaapa|n|stepfather
motor|n|engine; motorbike
mozdulat|n|movement; gesture
mozdulatlan|adj|motionless
mozgalom|n|movement (social or political)
mögötte|pron|behind him, her or it
mögötti|adj|behind
mögül|postp|from behind
mulatság|n|party; amusement
múlt idő|nphr|past tense
munkahelyi|adj|workplace; at work
munkaidő|n|working hours
munkáltató|n|employer
munkanap|n|working day
munkanélküliség|n|unemployment
munkás|n|worker
munkaszerződés|n|employment contract
munkaszüneti nap|nphr|public holiday; day off work
munkatárs|n|colleague
munkavállaló|n|employee
munkaviszony|n|employment
mustár|n|mustard
muszlim|adj|Muslim
mű|n|work (of art or literature)
műanyag|n|plastic
műemlék|n|historic building
műhely|n|workshop
műhold|n|satellite
működő|adj|working; functioning
műszak|n|shift (at work)
műszaki|adj|technical; engineering
műszer|n|instrument
műtő|n|operating theatre
művelet|n|operation (in maths or the army)
művelt|adj|educated; cultured
művész|n|artist
náci|n|Nazi
nagybetű|n|capital letter
nagyi|n|granny
nagyjából|adv|roughly
nagykövet|n|ambassador
nagylelkű|adj|generous
nagyobb|adj|bigger
nagypéntek|n|Good Friday
nagyrészt|adv|largely
nagyság|n|size; greatness
nagyváros|n|big city
nahát|interj|well I never
naiv|adj|naive
nálad|pron|at your place; on you; [informal] than you
nálam|pron|at my place; on me; than me
nálatok|pron|at your place (several people)
náluk|pron|at their place; on them; than them
naná|part|you bet; [informal] of course
napfény|n|sunlight
napi|adj|daily
napkelte|n|sunrise
napközben|adv|during the day
naplemente|n|sunset
napló|n|diary
napnyugta|n|sunset
napos|adj|sunny; … days old
napsugár|n|sunbeam
napsütés|n|sunshine
napszemüveg|n|sunglasses
naptár|n|calendar
narancs|n|orange
narancslé|n|orange juice
narancssárga|adj|orange (the colour)
nászút|n|honeymoon
nátha|n|cold (the illness)
náthás|adj|having a cold
nedves|adj|damp; wet
negatív|adj|negative
negyed|n|quarter; district
negyedik|num|fourth
negyedóra|n|a quarter of an hour
négyen|num|four (people); the four of us, you or them
négyes|adj|number four
négyszemközt|adv|in private; one to one
négyszer|adv|four times
négyzet|n|square (the shape)
néhai|adj|the late
néhányszor|adv|a few times
nehezebb|adj|harder; heavier
nehezen|adv|with difficulty
nehézség|n|difficulty
nej|n|wife (formal, as in nejem: my wife)
nekik|pron|to them; for them
nektek|pron|to you; for you (several people, informal)
nélküle|pron|without him, her or it
nélküled|pron|[informal] without you
nélkülem|pron|without me
nélküli|adj|without; -less
nem|n|sex; gender
néma|adj|mute; silent
nem baj|phr|never mind; it doesn't matter
némely|pron|some; certain
némelyik|pron|some (of them)
nemes|adj|noble
németül|adv|in German
nemi|adj|sexual; of gender
némi|pron|some; a little
nemigen|adv|hardly; not really
nem is|phr|not even; not at all
nemrégiben|adv|recently
nem számít|phr|it doesn't matter
nemzedék|n|generation
nemzetbiztonság|n|national security
nemzetiségű|adj|of … ethnicity
nemzeti ünnep|nphr|national holiday
népdal|n|folk song
népesség|n|population
népmese|n|folk tale
népművészet|n|folk art
népszavazás|n|referendum
népszokás|n|folk custom
néptánc|n|folk dance
népviselet|n|folk costume
népzene|n|folk music
nesze|interj|[informal] here, take it
net|n|the net; [informal] internet
netán|part|by any chance
névelő|n|article (in grammar)
nevetés|n|laughter
nevetséges|adj|ridiculous
névjegy|n|business card
névmás|n|pronoun
névtelen|adj|anonymous
névutó|n|postposition
névváltoztatás|n|change of name
nézeteltérés|n|disagreement
néző|n|spectator; viewer
nézőpont|n|point of view
nézve|postp|regarding; for (with -ra/-re)
ni|interj|look there
nincs mit|phr|you're welcome; not at all
noha|conj|although
nokedli|n|small dumplings
normál|adj|normal; standard
nóta|n|song (in Hungarian popular style)
nőies|adj|feminine
nőstény|adj|female (of an animal)
növekedés|n|growth
növekvő|adj|growing
nukleáris|adj|nuclear
nyakkendő|n|tie
nyaklánc|n|necklace
nyári|adj|summer
nyáron|adv|in summer
nyél|n|handle
nyelviskola|n|language school
nyelvóra|n|language lesson
nyelvtanár|n|language teacher
nyelvtanfolyam|n|language course
nyelvű|adj|-language; -speaking
nyelvvizsga|n|language exam
nyereg|n|saddle
nyeremény|n|prize; winnings
nyereség|n|profit
nyers|adj|raw; blunt
nyertes|n|winner
nyíl|n|arrow
nyílt|adj|open; frank
nyilván|adv|obviously; presumably
nyilvános|adj|public
nyilvántartás|n|register; records
nyilvánvaló|adj|obvious
nyír|n|birch
nyitott|adj|open
nyitvatartás|n|opening hours
nyolcadik|num|eighth
nyolcas|adj|number eight
nyolcvan|num|eighty
nyomás|n|pressure
nyomasztó|adj|oppressive
nyomban|adv|at once
nyomorult|adj|wretched
nyomozás|n|investigation
nyomozó|n|detective
nyomtató|n|printer
nyugdíjas|adj|retired
nyugdíjba megy|vphr|to retire
nyugta|n|receipt
nyugtalan|adj|restless; anxious
nyuszi|n|bunny
ó|interj|oh
óceán|n|ocean
ócska|adj|shabby; worthless
oda|prefix|there; over to (odamegy, odaad)
odabent|adv|in there
odafenn|adv|up there
odafent|adv|up there
odáig|adv|as far as that
odakint|adv|out there
odalenn|adv|down there
odalent|adv|down there
oda-vissza|adv|there and back
odébb|adv|further away; aside
oké|interj|OK
oklevél|n|diploma; charter
okmányiroda|n|document office
ókori|adj|ancient
okostelefon|n|smartphone
oktatás|n|education; teaching
olaszul|adv|in Italian
oldalt|adv|at the side
olimpia|n|the Olympics
olimpiai|adj|Olympic
olló|n|scissors
oltár|n|altar
oltás|n|vaccination
olvasás|n|reading
oly|adv|so (literary for olyan)
olyankor|adv|at such times
olyasmi|pron|something like that
olykor|adv|now and then
online|adj|online
opera|n|opera
operáció|n|operation (surgical)
optimista|adj|optimistic
óránként|adv|hourly; per hour
órás|adj|… hours long
óriás|n|giant
oroszlán|n|lion
oroszul|adv|in Russian
országalma|n|orb (of the Hungarian regalia)
országos|adj|nationwide
országút|n|main road
országgyűlési|adj|parliamentary
országgyűlési képviselő|nphr|member of parliament
ortodox|adj|Orthodox
orvosság|n|medicine; remedy
ostoba|adj|stupid; foolish
osztálytárs|n|classmate
ottani|adj|of that place
otthoni|adj|home
otthonról|adv|from home
óvatosan|adv|carefully
óvónő|n|nursery school teacher (a woman)
óvszer|n|condom
oxigén|n|oxygen
öböl|n|bay
őfelsége|n|His or Her Majesty
ököl|n|fist
öl|n|lap (of someone seated)
ölelés|n|hug
öltöző|n|changing room
önálló|adj|independent; self-reliant
önbizalom|n|self-confidence
öné|pron|[formal] yours
öngyilkos|adj|suicidal
önként|adv|voluntarily
önkéntes|adj|voluntary
önkéntes|n|volunteer
önnek|pron|to you; [formal] for you
önnel|pron|[formal] with you
önt|pron|you (as the object, formal)
önzetlen|adj|unselfish
önző|adj|selfish
őr|n|guard
ördög|n|devil
öregasszony|n|old woman
öregember|n|old man
őrizet|n|custody
őrmester|n|sergeant
őrnagy|n|major (the rank)
örök|adj|eternal
örökbe fogad|vphr|to adopt
örökbefogadás|n|adoption
örökké|adv|forever; constantly
örökös|n|heir
örökség|n|inheritance; heritage
örömteli|adj|joyful
őrs|n|police post; patrol
őrség|n|guard; watch
őrület|n|madness
őrült|adj|mad; crazy
ősi|adj|ancient; ancestral
ösvény|n|path
ősz|adj|grey-haired
őszi|adj|autumn
őszibarack|n|peach
őszintén|adv|honestly; sincerely
összefüggés|n|connection; correlation
összejövetel|n|get-together
ősszel|adv|in autumn
összetett|adj|compound; complex
összevissza|adv|in a muddle; at random
összhang|n|harmony
ösztön|n|instinct
ösztöndíj|n|scholarship
ösztönös|adj|instinctive
ötezer|num|five thousand
ötödik|num|fifth
ötös|adj|number five
ötszáz|num|five hundred
öv|n|belt
övék|pron|theirs
övezet|n|zone
őz|n|roe deer
özvegy|adj|widowed
pá|interj|bye-bye
páciens|n|patient
pad|n|bench
padlás|n|attic
padlizsán|n|aubergine
pajta|n|barn
pajtás|n|pal
pajzs|n|shield
palack|n|bottle
palota|n|palace
pálya|n|track; pitch; career
pályázat|n|application (for a job or grant); tender
pamut|n|cotton
pánik|n|panic
panzió|n|guest house
pap|n|priest
papa|n|dad; grandpa
pápa|n|pope
paplan|n|duvet
paprikás|n|paprika stew with sour cream
papucs|n|slippers
pára|n|vapour; mist
parancs|n|order; command
parancsnok|n|commander
paraszt|n|peasant; boor (as an insult)
páratlan|adj|odd (of a number); matchless
pardon|interj|pardon me
parfüm|n|perfume
párhuzamos|adj|parallel
páros|adj|even (of a number); paired
párszor|adv|a few times
parti|n|party; game (of cards, chess)
partner|n|partner
pasas|n|[informal] bloke
pasi|n|guy; [informal] boyfriend
pásztor|n|shepherd
patak|n|stream
patika|n|pharmacy
patkány|n|rat
pék|n|baker
pékség|n|bakery
példakép|n|role model
pelenka|n|nappy
penge|n|blade
pénznem|n|currency
pénztáros|n|cashier
pénzügy|n|finance
pénzügyi|adj|financial
pénzváltó|n|bureau de change
per|n|lawsuit
percenként|adv|every minute; per minute
peron|n|platform
perverz|adj|perverted
pesszimista|adj|pessimistic
petrezselyem|n|parsley
pezsgő|n|sparkling wine
pfuj|interj|ugh
pia|n|booze (slang)
piaci|adj|market
pici|adj|tiny
picsa|n|[vulgar] arse
pihenés|n|rest
pihenő|n|rest; rest area
piknik|n|picnic
pillanatnyilag|adv|at the moment
pillangó|n|butterfly
pilóta|n|pilot
pimasz|adj|cheeky
pincérnő|n|waitress
pingvin|n|penguin
pipa|n|pipe (for smoking); tick (the mark)
piramis|n|pyramid
pirítós|n|toast
pirospaprika|n|paprika (the spice)
piszok|n|dirt
pisztoly|n|pistol
pite|n|pie
pizza|n|pizza
pizsama|n|pyjamas
pl.|adv|e.g. (short for például)
plafon|n|ceiling
plakát|n|poster
pláne|part|especially; [informal] let alone
pláza|n|shopping centre
pletyka|n|gossip
plusz|adv|plus; extra
poén|n|punchline; [informal] joke
pofa|n|cheek; gob (coarse)
pofon|n|slap in the face
pogácsa|n|savoury scone
pogány|adj|pagan
poggyász|n|luggage
pók|n|spider
pokol|n|hell
pokoli|adj|hellish
polgár|n|citizen; burgher
polgárháború|n|civil war
polgári|adj|civil; middle-class
politika|n|politics; policy
politikai|adj|political
politikus|n|politician
pompás|adj|splendid
pont|adv|exactly; just
ponty|n|carp
por|n|dust; powder
póráz|n|lead (for a dog)
pornó|n|porn
porszívó|n|vacuum cleaner
portás|n|porter; receptionist
postaláda|n|letterbox
postás|n|postman
pozíció|n|position
pozitív|adj|positive
pöcs|n|[vulgar] prick
praktikus|adj|practical
privát|adj|private
próba|n|test; rehearsal
próbafülke|n|fitting room
próbálkozás|n|attempt
professzor|n|professor
profi|adj|[informal] professional
profil|n|profile
programozó|n|programmer
projekt|n|project
pszichiáter|n|psychiatrist
pszichológia|n|psychology
pszichológus|n|psychologist
pszt|interj|shh
puding|n|pudding (a kind of custard)
pulcsi|n|[informal] jumper
pult|n|counter
pulzus|n|pulse
pulyka|n|turkey
puska|n|rifle; crib sheet
puszi|n|kiss (on the cheek)
puszta|adj|bare; mere
puszta|n|puszta (the grassland of the Great Plain)
pusztán|adv|merely
pünkösd|n|Whitsun; Pentecost
püspök|n|bishop
rá|prefix|onto; at (rájön, ránéz)
ráadás|n|encore; extra
ráadásul|adv|what is more
rab|n|prisoner
rabbi|n|rabbi
rablás|n|robbery
rabló|n|robber
rabszolga|n|slave
rács|n|bars; grid
rád|pron|onto you; [informal] at you
radír|n|rubber; eraser
rag|n|inflectional ending
ragadozó|n|predator
ragasztó|n|glue
ragozás|n|conjugation; declension
ragyogó|adj|shining; brilliant
raj|n|swarm; squad
rajongó|n|fan; admirer
rajt|n|start (of a race)
rajtad|pron|[informal] on you
rajtam|pron|on me
rájuk|pron|onto them; at them
rajz|n|drawing
rák|n|cancer; crab; crayfish
rakéta|n|rocket
rakott|adj|layered (of a baked dish); pleated
raktár|n|warehouse; storeroom
rám|pron|onto me; at me
randevú|n|date (romantic)
randi|n|date (romantic, informal)
rang|n|rank
ránk|pron|onto us; at us
rántott|adj|fried in breadcrumbs
rántotta|n|scrambled eggs
rántott hús|nphr|breaded fried cutlet
rasszista|adj|racist
ravasz|adj|cunning
reakció|n|reaction
recepció|n|reception desk
recepciós|n|receptionist
református|adj|Reformed; Calvinist
reformkor|n|the Reform Era (1825–48)
rég|adv|long ago; for a long time
reggelente|adv|in the mornings
reggeli|adj|morning
régimódi|adj|old-fashioned
régió|n|region
rejtély|n|mystery
rejtélyes|adj|mysterious
rejtett|adj|hidden
rejtvény|n|puzzle
reklám|n|advertisement
rekord|n|record (best result)
rémálom|n|nightmare
remélhetőleg|adv|hopefully
reménytelen|adj|hopeless
rémes|adj|ghastly
rendelés|n|order; surgery hours
rendelet|n|decree
rendelkezés|n|provision; disposal
rendelő|n|doctor's surgery
rendetlen|adj|untidy
rendet rak|vphr|to tidy up
rendezett|adj|orderly; settled
rendező|n|director (of a film or play)
rendezvény|n|event
rendhagyó|adj|irregular (in grammar); unconventional
rendkívül|adv|extremely
rendkívüli|adj|extraordinary
rendszám|n|registration number
rendszeres|adj|regular
rendszerint|adv|as a rule
répa|n|carrot; root vegetable
reptér|n|[informal] airport
repülőgép|n|aeroplane
repülőjegy|n|plane ticket
részben|adv|partly
részére|postp|for (the use of)
részleg|n|department
részleges|adj|partial
részletes|adj|detailed
részt vesz|vphr|to take part
résztvevő|n|participant
részvény|n|share (in a company)
részvét|n|sympathy; condolences
rét|n|meadow
réteg|n|layer
retek|n|radish
rétes|n|strudel
rettenetes|adj|dreadful
retúrjegy|n|return ticket
révén|postp|through; thanks to
réz|n|copper
rezsi|n|household bills
riasztó|n|alarm (the device)
rideg|adj|cold (in manner); bleak
riporter|n|reporter
ritmus|n|rhythm
robot|n|robot
rock|n|rock music
rohadék|n|[vulgar] bastard
rohadt|adj|rotten; [informal] damned
roham|n|attack; fit
róka|n|fox
rokonság|n|relatives; kinship
rólad|pron|[informal] about you
rólam|pron|about me
róluk|pron|about them
rólunk|pron|about us
rom|n|ruin
római|adj|Roman
romantikus|adj|romantic
románul|adv|in Romanian
romlott|adj|spoilt; gone off
ronda|adj|ugly
rongy|n|rag
rosszabb|adj|worse
rosszindulatú|adj|malicious; malignant
rovar|n|insect
rózsa|n|rose
rózsaszín|adj|pink
rozsdás|adj|rusty
röntgen|n|X-ray
röplabda|n|volleyball
röviden|adv|briefly
rövidesen|adv|shortly
rövidítés|n|abbreviation
rövidnadrág|n|shorts
rúd|n|pole; rod
rugalmas|adj|flexible
rugó|n|spring (a coil)
rúzs|n|lipstick
s|conj|and (short form of és)
sajátos|adj|peculiar; specific
sajnálat|n|regret; pity
sajnálatos|adj|regrettable
sajtó|n|the press
sakk|n|chess
sál|n|scarf
sampon|n|shampoo
sápadt|adj|pale
sár|n|mud
sárgabarack|n|apricot
sárgadinnye|n|cantaloupe; honeydew melon
sárgarépa|n|carrot
sárkány|n|dragon; kite
sarki|adj|on the corner; polar
sáros|adj|muddy
sas|n|eagle
sátán|n|Satan
sátor|n|tent
sav|n|acid
sáv|n|lane; stripe
savanyúság|n|pickles
sebaj|interj|never mind
sebes|adj|swift; covered in sores
sebesség|n|speed
sebész|n|surgeon
sebészet|n|surgery (the field or ward)
sebhely|n|scar
sebtapasz|n|sticking plaster
segéd|n|assistant
segély|n|aid; benefit
segg|n|[vulgar] arse
seggfej|n|[vulgar] arsehole
segítőkész|adj|helpful
segítség|interj|help!
sehogy|adv|in no way
sehova|adv|to nowhere
sehová|adv|to nowhere
sejt|n|cell (in biology)
selyem|n|silk
semleges|adj|neutral
semmi baj|phr|no problem; never mind
semmiféle|pron|no … whatsoever
semmilyen|pron|no kind of; no … at all
semmiség|n|trifle
seprű|n|broom
sereg|n|army; host
seriff|n|sheriff
serpenyő|n|frying pan
sertés|n|pig; pork
sertéshús|n|pork
sértetlen|adj|unharmed
sérülés|n|injury
sérült|adj|injured; damaged
show|n|show
síelés|n|skiing
sikertelen|adj|unsuccessful
siket|adj|deaf
síkság|n|plain
sín|n|rail
síp|n|whistle
sirály|n|gull
sisak|n|helmet
sitt|n|rubble; prison (slang)
sivatag|n|desert
smink|n|make-up
sógor|n|brother-in-law
sógornő|n|sister-in-law
sohase|adv|never
sohasem|adv|never
sokan|num|many people
sokat|adv|a lot
sokféle|adj|many kinds of
sokk|n|shock
sokkal|adv|much (with a comparative)
sok sikert|phr|good luck; I wish you success
sok szerencsét|phr|good luck
sólyom|n|falcon
sorban áll|vphr|to queue
sorrend|n|order; sequence
sose|adv|[informal] never
sovány|adj|thin; lean
spanyolul|adv|in Spanish
speciális|adj|special
spenót|n|spinach
spontán|adj|spontaneous
sportoló|n|athlete
srác|n|guy; [informal] lad
stabil|adj|stable
stadion|n|stadium
statisztika|n|statistics
stb.|adv|etc. (short for s a többi)
stílus|n|style
stratégia|n|strategy
stressz|n|stress
stúdió|n|studio
sugár|n|ray; radius
sugárút|n|avenue
suli|n|[informal] school
súly|n|weight
süket|adj|deaf (siket is the respectful word)
sün|n|hedgehog
sűrű|adj|thick; dense
süti|n|cake; [informal] biscuit
sütő|n|oven
szabadnap|n|day off
szabadúszó|n|freelancer
szabályos|adj|regular
szabálytalan|adj|irregular; against the rules
szabályzat|n|regulations
szabó|n|tailor
szaft|n|gravy
szak|n|subject (at university)
szakadék|n|ravine; gap
szakáll|n|beard
szakállas|adj|bearded
szakasz|n|section; stage; platoon
szakember|n|specialist
szakértő|n|expert
szakközépiskola|n|vocational secondary school
szakmai|adj|professional
szakmunkás|n|skilled worker
szakszervezet|n|trade union
szál|n|thread; strand
szalag|n|ribbon; tape
szalámi|n|salami
szállítás|n|delivery; transport
szállítmány|n|shipment
szálló|n|hostel; hotel
szaloncukor|n|wrapped Christmas sweet
szalonna|n|bacon; bacon fat
szalvéta|n|napkin
szamár|n|donkey
számnév|n|numeral
számomra|pron|for me
számos|num|numerous
számtalan|num|countless
számtalanszor|adv|countless times
szán|n|sleigh
szánalmas|adj|pathetic
szandál|n|sandals
szándék|n|intention
szándékos|adj|deliberate
szándékosan|adv|deliberately
szar|n|[vulgar] shit
szárazföld|n|dry land; mainland
szárny|n|wing
szarv|n|horn
szarvas|n|deer; stag
szatyor|n|shopping bag
szavazás|n|voting
szavazat|n|vote
századik|num|hundredth
százados|n|captain (in the army)
százas|adj|number one hundred
százezer|num|a hundred thousand
szebb|adj|more beautiful
széf|n|safe (for valuables)
szegénység|n|poverty
szégyen|n|shame
szekér|n|cart
székesegyház|n|cathedral
szeles|adj|windy
szelíd|adj|gentle; tame
szellem|n|ghost; spirit
szellemes|adj|witty
szellemi|adj|intellectual; mental
szellő|n|breeze
szélsőséges|adj|extreme
szembe|adv|face to face; towards
szemben|adv|opposite; across the way
személyi|adj|personal
személyiség|n|personality
személyvonat|n|stopping train
személyzet|n|staff
szemetes|n|rubbish bin
szemétláda|n|rubbish bin; [informal] scumbag
szemöldök|n|eyebrow
szempont|n|point of view; aspect
szemtanú|n|eyewitness
szemtelen|adj|cheeky
szemüveges|adj|wearing glasses
szén|n|coal; carbon
szenátor|n|senator
szénsavas|adj|fizzy; sparkling
szénsavmentes|adj|still (of water)
szenteste|n|Christmas Eve
Szent Korona|nphr|the Holy Crown of Hungary
szenvedély|n|passion
szenvedélyes|adj|passionate
szennyes|n|dirty laundry
szépen|adv|nicely; beautifully
szépség|n|beauty
szer|n|substance; remedy
szerbül|adv|in Serbian
szerelmi|adj|love; amorous
szerelő|n|mechanic; fitter
szerencsétlen|adj|unlucky; unfortunate
szerény|adj|modest
szereplő|n|character; performer
szerető|n|lover
szerinte|pron|in his or her opinion
szerinted|pron|[informal] in your opinion
szerinti|adj|according to
szerkesztő|n|editor
szerkezet|n|structure; mechanism
szerszám|n|tool
szertartás|n|ceremony
szerv|n|organ (of the body or the state)
szerves|adj|organic
szervezet|n|organisation; organism
szervezett|adj|organised
szervusz|interj|hello; [informal] goodbye
szerzetes|n|monk
szerző|n|author
szeszélyes|adj|capricious
szex|n|sex
szexuális|adj|sexual
szezon|n|season (in sport or tourism)
szikla|n|rock; cliff
szikra|n|spark
szilárd|adj|solid; firm
szilveszter|n|New Year's Eve
szimbólum|n|symbol
szimpatikus|adj|likeable
színes|adj|colourful; in colour
színésznő|n|actress
színházi|adj|theatre; theatrical
szinkron|n|dubbing
színpad|n|stage
színű|adj|coloured
szivárvány|n|rainbow
szíves|adj|kind; cordial
szívroham|n|heart attack
szlovákul|adv|in Slovak
szóban|adv|orally
szobrász|n|sculptor
szociális|adj|social; welfare
szocializmus|n|socialism
szoftver|n|software
szokásos|adj|usual
szokatlan|adj|unusual
szókincs|n|vocabulary
szólásszabadság|n|freedom of speech
szolga|n|servant
szolgálat|n|service; duty
szolgáltatás|n|service
szóló|adj|about; addressed to; solo
szórakozás|n|entertainment; fun
szórakoztató|adj|entertaining
szórend|n|word order
szoros|adj|tight; close
szósz|n|sauce
szótag|n|syllable
szótő|n|stem (of a word)
szovjet|adj|Soviet
szög|n|nail; angle
szökőkút|n|fountain
szőr|n|body hair; fur
szörny|n|monster
szörnyeteg|n|monster
szőrös|adj|hairy
szörp|n|fruit cordial
szövet|n|fabric; tissue
szövetség|n|alliance; federation
szövetséges|n|ally
sztár|n|star; celebrity
sztori|n|[informal] story
sztrájk|n|strike (by workers)
szúnyog|n|mosquito
szuper|adj|super; great
szurkoló|n|supporter; fan
szűk|adj|narrow; tight
szüksége van|vphr|to need (with -ra/-re)
szükségtelen|adj|unnecessary
születési|adj|birth; of birth
születési dátum|nphr|date of birth
született|adj|born; née
szülinap|n|[informal] birthday
szülőfalu|n|native village
szülőföld|n|native land; homeland
szülőhely|n|birthplace
szünidő|n|school holidays
szüret|n|grape harvest
szűz|adj|virgin
táblázat|n|table (of data)
tabletta|n|tablet; pill
tábornok|n|general (the rank)
tagállam|n|member state
tágas|adj|spacious
tájékoztatás|n|information; briefing
takarítás|n|cleaning
takarító|n|cleaner
tál|n|dish; bowl
talaj|n|soil
találat|n|hit; search result
találkozás|n|meeting; encounter
találmány|n|invention
tálca|n|tray
talp|n|sole (of the foot)
támadás|n|attack
támogató|n|supporter; sponsor
tan|n|doctrine
tán|part|perhaps (informal or literary)
tanácsadás|n|advice; counselling
tanácsadó|n|adviser
tanácsos|adj|advisable
tanárnő|n|teacher (a woman)
táncház|n|folk-dance evening
táncos|n|dancer
tanév|n|school year
tanító|n|primary school teacher
tanítónő|n|primary school teacher (a woman)
tanítvány|n|pupil; disciple
tankönyv|n|textbook
tantárgy|n|school subject
tanterem|n|classroom
tanulás|n|learning; studying
tanulmány|n|study; essay
tanulmányi|adj|academic; of studies
tanuló|n|pupil; learner
tanult|adj|educated; learnt
tanya|n|farmstead
tapasztalt|adj|experienced
táplálék|n|nourishment
taps|n|applause
tárca|n|wallet; ministry
tárgy|n|object; subject
tárgyalás|n|negotiation; trial
tárgyeset|n|accusative case
tarkó|n|back of the head; nape
társadalmi|adj|social
társadalom|n|society
társadalombiztosítás|n|social insurance
társasház|n|block of flats
társasjáték|n|board game
tartalék|n|reserve; spare
tartalom|n|content
tartály|n|tank; container
tartó|n|holder
tartomány|n|province; range
tartós|adj|lasting; durable
tartózkodás|n|stay; residence
tartózkodási hely|nphr|place of stay; temporary address
tatárjárás|n|the Mongol invasion of 1241–42
táv|n|distance
tavalyelőtt|adv|the year before last
tavalyi|adj|last year's
tavaszi|adj|spring
tavasszal|adv|in spring
távirányító|n|remote control
távolság|n|distance
technika|n|technique; technology
technikai|adj|technical
technikus|n|technician
technológia|n|technology
tégla|n|brick
tegnapi|adj|yesterday's
teher|n|load; burden
teherautó|n|lorry
tehetetlen|adj|helpless
tehetség|n|talent
tehetséges|adj|talented
tejszín|n|cream (from milk)
tejszínhab|n|whipped cream
tekercs|n|roll; coil
tekintet|n|look; regard
tekintve|postp|considering
teknős|n|tortoise; turtle
telefonhívás|n|phone call
telek|n|plot of land
télen|adv|in winter
televízió|n|television
teli|adj|full
téli|adj|winter
telihold|n|full moon
teljesítmény|n|performance; achievement
telt|adj|full; plump
temetés|n|funeral
tempó|n|pace
tengerész|n|sailor
tengeri|adj|sea; marine
tengerpart|n|seaside
tengerparti|adj|seaside
tenisz|n|tennis
tennivaló|n|things to do
tenyér|n|palm (of the hand)
tényező|n|factor
tényleges|adj|actual
terápia|n|therapy
terasz|n|terrace
terep|n|terrain
térerő|n|signal (of a mobile phone)
terhesség|n|pregnancy
terítő|n|tablecloth
termálvíz|n|thermal water
termék|n|product
termékeny|adj|fertile; prolific
termés|n|crop; fruit
terrorista|n|terrorist
területi|adj|regional; territorial
tesó|n|bro; [informal] sis
testi|adj|bodily
testület|n|body; board
teszt|n|test
tét|n|stake
tétel|n|item; exam topic; theorem
tétlen|adj|idle
tett|n|deed; act
tettes|n|culprit
teve|n|camel
tévedés|n|error
tevékenység|n|activity
téves|adj|mistaken
tietek|pron|yours (several people, informal)
tigris|n|tiger
tilalom|n|ban
tiltott|adj|forbidden
tinédzser|n|teenager
tinta|n|ink
tipikus|adj|typical
tipp|n|tip; guess
típus|n|type
tiszt|n|officer
tisztán|adv|clearly; cleanly
tiszteletbeli konzul|nphr|honorary consul
tisztelt|adj|dear (in a formal letter); respected
tisztességes|adj|honest; decent
tisztviselő|n|official
titkár|n|secretary
titkárnő|n|secretary (a woman)
titokzatos|adj|mysterious
tizedik|num|tenth
tizenegy|num|eleven
tizenegyedik|num|eleventh
tizenharmadik|num|thirteenth
tizenhárom|num|thirteen
tizenhat|num|sixteen
tizenhatodik|num|sixteenth
tizenhét|num|seventeen
tizenhetedik|num|seventeenth
tizenkét|num|twelve (before a noun)
tizenkettedik|num|twelfth
tizenkettő|num|twelve (standing alone)
tizenkilenc|num|nineteen
tizenkilencedik|num|nineteenth
tizennégy|num|fourteen
tizennegyedik|num|fourteenth
tizenöt|num|fifteen
tizenötödik|num|fifteenth
tizennyolc|num|eighteen
tizennyolcadik|num|eighteenth
tízes|adj|number ten
tízezer|num|ten thousand
tízórai|n|mid-morning snack
tok|n|case; holder
toldalék|n|suffix
tompa|adj|blunt; dull
tonhal|n|tuna
tonna|n|tonne
torna|n|gymnastics; tournament
torokfájás|n|sore throat
totál|adv|[informal] totally
továbbá|conj|furthermore
továbbra|adv|for the future (továbbra is: still)
többé-kevésbé|adv|more or less
többek között|phr|among other things
többen|num|several people; more people
többes szám|nphr|plural
többnyire|adv|mostly
többség|n|majority
többszörös|adj|multiple
tök|adv|[informal] totally
tök|n|pumpkin; marrow
tőke|n|capital (money)
tőled|pron|[informal] from you
tőlem|pron|from me
tölgy|n|oak
töltő|n|charger
töltött|adj|stuffed; filled; loaded
töltött káposzta|nphr|stuffed cabbage
tőlük|pron|from them
tőlünk|pron|from us
tömb|n|block
tömeg|n|crowd; mass
tömeges|adj|mass
tömör|adj|concise; solid
tönk|n|stump; log
tönkre|prefix|to ruin (tönkremegy, tönkretesz)
törékeny|adj|fragile
törölköző|n|towel (also spelt törülköző)
törött|adj|broken
törpe|n|dwarf
tört|adj|broken
történelmi|adj|historical
törvényes|adj|lawful
törvényhozás|n|legislation; legislature
törvénytelen|adj|unlawful
törzs|n|trunk; tribe
tőzsde|n|stock exchange
tragédia|n|tragedy
tragikus|adj|tragic
tréfa|n|joke
trolibusz|n|trolleybus
trón|n|throne
trükk|n|trick
tucat|num|dozen
tudás|n|knowledge
tudat|n|consciousness
tudatlan|adj|ignorant
tudatos|adj|conscious; deliberate
tudomány|n|science
tudományos|adj|scientific
tudomás|n|knowledge (of a fact)
tudomásul vesz|vphr|to acknowledge; to take note of
tudós|n|scientist; scholar
túl|prefix|over; beyond (túlél, túllép)
tulajdon|n|property
tulajdonképpen|adv|actually; in fact
tulajdonság|n|quality; characteristic
tulipán|n|tulip
túlóra|n|overtime
túlságos|adj|excessive
túlságosan|adv|too; excessively
túlsó|adj|opposite; far (side)
túl sok|phr|too much; too many
túlzás|n|exaggeration
túlzott|adj|excessive
túra|n|hike; tour
turista|n|tourist
túró|n|curd cheese
túsz|n|hostage
tuti|adj|sure; [informal] great
tű|n|needle
tüdő|n|lung
tükörtojás|n|fried egg
tündér|n|fairy
tünet|n|symptom
türelmetlen|adj|impatient
tüske|n|thorn
tüzes|adj|fiery
tűzhely|n|cooker
tűzijáték|n|fireworks
tűzoltó|n|firefighter
tűzoltóság|n|fire brigade
tv|n|TV
tyúk|n|hen
uborka|n|cucumber
udvariatlan|adj|impolite
ugyan|part|admittedly; come now
ugyanakkor|adv|at the same time; however
ugyanannyi|pron|the same amount
ugyanez|pron|this same (one)
ugyanígy|adv|in this same way
ugyanilyen|pron|of this same kind
ugyanott|adv|in the same place
ugyebár|part|isn't that so?
úgymond|part|so to speak
úgynevezett|adj|so-called
úgysem|adv|not … anyway
úgyszintén|adv|likewise
újabban|adv|lately
újból|adv|again; afresh
újdonság|n|novelty; something new
újév|n|New Year
újonc|n|recruit; newcomer
újonnan|adv|newly
újságíró|n|journalist
újszülött|n|newborn baby
ukránul|adv|in Ukrainian
unalom|n|boredom
uniós|adj|of the European Union
univerzum|n|universe
unokahúg|n|niece; younger female cousin
unokaöcs|n|nephew; younger male cousin
uralkodó|n|ruler; monarch
uralom|n|rule; reign
úriember|n|gentleman
úrnő|n|mistress; lady
úszás|n|swimming
utáni|adj|after
utcai|adj|street
útján|postp|by way of; through
útközben|adv|on the way
útlevélszám|n|passport number
utóbb|adv|later on
utóbbi|adj|the latter; recent
utólag|adv|afterwards; in hindsight
útvonal|n|route
uzsonna|n|afternoon snack
üdítő|n|soft drink
üdv|interj|greetings; hi
üdvözlet|n|greeting
ügyelet|n|out-of-hours service; duty
ügyész|n|prosecutor
ügyészség|n|prosecution service
ügyetlen|adj|clumsy
ügyfélfogadás|n|opening hours for the public
ügyfélszolgálat|n|customer service
ügyintézés|n|handling of official business
ügynök|n|agent
ügynökség|n|agency
ügyszám|n|case number
ükanya|n|great-great-grandmother
ükapa|n|great-great-grandfather
ükszülő|n|great-great-grandparent
ülés|n|seat; session; sitting
ünnepélyes|adj|solemn; ceremonial
ünnepi|adj|festive
ünnepnap|n|holiday; feast day
ünnepség|n|celebration; ceremony
űr|n|outer space; void
űrhajó|n|spaceship
űrhajós|n|astronaut
ürügy|n|pretext
ütem|n|beat; pace
üzem|n|plant; works
üzemanyag|n|fuel
üzletember|n|businessman
üzleti|adj|business
vacak|adj|lousy; shoddy
vad|adj|wild
vád|n|accusation; charge
vadállat|n|wild animal
vadász|n|hunter
vadászat|n|hunting
vaddisznó|n|wild boar
vadonatúj|adj|brand new
vágy|n|desire
vagyon|n|wealth; fortune
vak|adj|blind
vakáció|n|school holidays
valahányszor|conj|whenever; every time that
valahogyan|adv|somehow
valahonnan|adv|from somewhere
valahova|adv|to somewhere
valahová|adv|to somewhere
valamennyi|pron|all; some amount
valamikor|adv|at some time; once
válás|n|divorce
választójog|n|right to vote
választott|adj|chosen; elected
vállalat|n|company; enterprise
vállalkozás|n|business; enterprise
vallásos|adj|religious
vallásszabadság|n|freedom of religion
vallomás|n|confession; testimony
valós|adj|real; actual
valóság|n|reality
valósággal|adv|practically; positively
valószínűtlen|adj|unlikely
válság|n|crisis
változat|n|version; variant
változatos|adj|varied
változó|adj|changing; variable
vám|n|customs duty; customs
vámpír|n|vampire
vanília|n|vanilla
várandós|adj|expecting a baby
váratlan|adj|unexpected
varázslat|n|magic; spell
varázslatos|adj|magical
varázsló|n|wizard
varjú|n|crow
váró|n|waiting room
városháza|n|town hall
városi|adj|urban; municipal
városnézés|n|sightseeing
váróterem|n|waiting room
varrónő|n|seamstress
vas|n|iron (the metal)
vasaló|n|iron (for clothes)
vásár|n|fair; sale
vásárlás|n|shopping; purchase
vásárló|n|shopper
vasárnapi|adj|Sunday
vasút|n|railway
vasútállomás|n|railway station
vászon|n|canvas; linen; cinema screen
váza|n|vase
vázlat|n|sketch; outline
vécé|n|toilet
vécépapír|n|toilet paper
védett|adj|protected
védtelen|adj|defenceless
végállomás|n|terminus
végeredmény|n|final result
vegetáriánus|adj|vegetarian
véget ér|vphr|to come to an end
végett|postp|for the purpose of
végig|prefix|through to the end (végigolvas)
végleg|adv|for good; permanently
végleges|adj|final
végrendelet|n|will; testament
végső|adj|final; ultimate
végtelen|adj|endless; infinite
végzés|n|order (of a court or authority)
végzet|n|fate; doom
végzetes|adj|fatal
végzett|adj|qualified; graduated
végződés|n|ending
vegyes|adj|mixed
vegyi|adj|chemical
véle|pron|with him, her or it (old-fashioned for vele)
veletek|pron|with you (several people, informal)
véletlen|adj|accidental; chance
velük|pron|with them
velünk|pron|with us
vén|adj|old; aged
vendéglő|n|restaurant
vendégszeretet|n|hospitality
vendégszerető|adj|hospitable
veréb|n|sparrow
véres|adj|bloody
vereség|n|defeat
vérnyomás|n|blood pressure
versenyző|n|competitor
vértanú|n|martyr
vérvétel|n|blood test
verzió|n|version
vese|n|kidney
vész|n|disaster; peril
vészhelyzet|n|emergency
vessző|n|comma; twig
vesztes|n|loser
veszteség|n|loss
vétel|n|purchase; reception (of a signal)
vevő|n|buyer; customer
vezér|n|leader; chieftain; queen (in chess)
vezérigazgató|n|chief executive
vezeték|n|wire; pipe
vezetés|n|driving; leadership
vezetőség|n|management
vidéken|adv|in the countryside
vidéki|adj|rural; provincial
videó|n|video
vigasz|n|consolation
vígjáték|n|comedy
vigyázat|interj|caution; look out
viharos|adj|stormy
világegyetem|n|universe
világörökség|n|world heritage
világszerte|adv|all over the world
villám|n|lightning
villany|n|electric light; electricity
villanykörte|n|light bulb
villanyszerelő|n|electrician
virsli|n|frankfurter
virtuális|adj|virtual
vírus|n|virus
viselkedés|n|behaviour
viszonthallásra|interj|goodbye (on the phone)
viszony|n|relation; affair
viszonylag|adv|relatively
visszafelé|adv|backwards; on the way back
visszajáró|n|change (money given back)
visszatérés|n|return
vitamin|n|vitamin
vizelet|n|urine
vízi|adj|water; aquatic
vízilabda|n|water polo
vízvezeték-szerelő|n|plumber
voltaképpen|adv|actually
vonatkozó|adj|relevant; relative (in grammar)
vonzó|adj|attractive
vő|n|son-in-law
vödör|n|bucket
völgy|n|valley
vörösbor|n|red wine
vulkán|n|volcano
weboldal|n|web page; website
whisky|n|whisky
zacskó|n|small bag
zajos|adj|noisy
zakó|n|jacket (of a suit)
zápor|n|shower (of rain)
zárkózott|adj|reserved; withdrawn
zárt|adj|closed
zavar|n|confusion; disturbance; embarrassment
zavaros|adj|confused; murky
zavart|adj|confused; embarrassed
zebra|n|zebra crossing; zebra
zenei|adj|musical
zenekar|n|orchestra; band
zenész|n|musician
zeneszerző|n|composer
zivatar|n|thunderstorm
zombi|n|zombie
zóna|n|zone
zongora|n|piano
zöldséges|n|greengrocer
zűr|n|trouble; [informal] mess
zsák|n|sack
zsákutca|n|dead end
zsaru|n|cop (slang)
zsebkendő|n|handkerchief; tissue
zsemle|n|bread roll
zseni|n|genius
zseniális|adj|brilliant
zsidó|adj|Jewish
zsinagóga|n|synagogue
zsinór|n|cord
zsír|n|fat; lard
zsiráf|n|giraffe
zsíros|adj|greasy; fatty
zsúfolt|adj|crowded
angol|n|English (the language, or a person)
német|n|German (the language, or a person)
francia|n|French (the language, or a person)
olasz|n|Italian (the language, or a person)
spanyol|n|Spanish (the language, or a person)
orosz|n|Russian (the language, or a person)
román|n|Romanian (the language, or a person)
szerb|n|Serbian (the language, or a person)
szlovák|n|Slovak (the language, or a person)
ukrán|n|Ukrainian (the language, or a person)
horvát|n|Croatian (the language, or a person)
görög|n|Greek (the language, or a person)
török|n|Turkish (the language, or a person)
`;
