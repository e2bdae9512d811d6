export default `
legénység|n|crew
vérnyomás|n|blood pressure
helikopter|n|helicopter
hivatásos|adj|professional
kifogy|v|to run out of
tennivaló|n|things to do
elrendel|v|to order; to decree
elindít|v|to set going; to launch
felőle|pron|about him, her or it; as far as he or she cares
bér|n|wage
tönk|n|stump; log
tönkre|prefix|to ruin (tönkremegy, tönkretesz)
fojt|v|to choke; to stifle
jutalom|n|reward
fakad|v|to spring; to stem from
változó|adj|changing; variable
éljen|interj|long live; hurrah
miből|pron|out of what
pánik|n|panic
körbe|adv|round; in a circle
gramm|n|gram
veszteget|v|to waste; to bribe
hűtlen|adj|unfaithful
másodlagos|adj|secondary
szervusz|interj|hello; [informal] goodbye
átok|n|curse
lelet|n|medical report; find
vitat|v|to dispute
testület|n|body; board
hátrány|n|disadvantage
házigazda|n|host
közepette|postp|amid
előtti|adj|before; in front of
gyakorlás|n|practice
kedvező|adj|favourable
elképzelhetetlen|adj|unimaginable
fékez|v|to brake
éget|v|to burn (something)
kapaszkodik|v|to hold on; to cling
hétköznapi|adj|everyday; weekday
termés|n|crop; fruit
kompromisszum|n|compromise
megtölt|v|to fill (up); to load
kártérítés|n|compensation
átvisz|v|to take across; to transfer
depresszió|n|depression
csoki|n|[informal] chocolate
mobiltelefon|n|mobile phone
hivatalnok|n|official; clerk
egyforma|adj|alike; identical
álláspont|n|standpoint
felelősségteljes|adj|responsible
omlik|v|to crumble
mindaz|pron|all that
csávó|n|bloke (slang)
nagyrészt|adv|largely
gyilkol|v|to murder; to kill
lemez|n|record; disc; sheet (of metal)
összeszed|v|to gather up; to collect
szegénység|n|poverty
szikla|n|rock; cliff
szorít|v|to grip; to pinch; to root for
megyei|adj|county
békés|adj|peaceful
rendelet|n|decree
halott|n|dead person
megkülönböztet|v|to distinguish; to discriminate
puska|n|rifle; crib sheet
bevon|v|to involve; to coat; to withdraw (a licence)
pusztán|adv|merely
mellettem|pron|next to me
ünnepélyes|adj|solemn; ceremonial
megfertőz|v|to infect
tőlünk|pron|from us
járás|n|district (part of a county); gait
beszámol|v|to give an account; to report
nagyjából|adv|roughly
ilyenkor|adv|at such times; at this time of day or year
fényképezőgép|n|camera
hányan|adv|how many (people)
fájdalmas|adj|painful
mellkas|n|chest
tettes|n|culprit
kiemelkedő|adj|outstanding
erkölcs|n|morals
felkér|v|to ask (formally); to invite to dance
háztartás|n|household
sokkol|v|to shock
oltás|n|vaccination
hatály|n|force (of a law)
vidéki|adj|rural; provincial
ötös|adj|number five
tanácsadás|n|advice; counselling
ragyogó|adj|shining; brilliant
megbíz|v|to commission; to put in charge
életmód|n|way of life
segély|n|aid; benefit
kienged|v|to let out
dér|n|hoar frost
láng|n|flame
gimi|n|[informal] grammar school
rejteget|v|to keep hidden
felbukkan|v|to turn up; to surface
lovag|n|knight
tétel|n|item; exam topic; theorem
akárhogy|adv|however; no matter how
visszavág|v|to retort; to hit back; to cut back
fenék|n|bottom
hátizsák|n|rucksack
jellegzetes|adj|characteristic
nehezebb|adj|harder; heavier
ide|prefix|here; over here (idejön, idead)
ellenőrző|n|school report book
nélküled|pron|[informal] without you
beszerez|v|to procure
úrnő|n|mistress; lady
odafent|adv|up there
feltalál|v|to invent
ihlet|v|to inspire
erény|n|virtue
részesül|v|to receive; to have a share in
réz|n|copper
perverz|adj|perverted
asszisztens|n|assistant
felrobbant|v|to blow (something) up
mindnyájan|pron|all of us, you or them
harag|n|anger
elszúr|v|[informal] to mess up
környezetvédelem|n|environmental protection
lassít|v|to slow down
értelmez|v|to interpret; to make sense of
következtet|v|to conclude; to infer
csepp|n|drop
pulzus|n|pulse
átalakít|v|to transform; to convert
szolga|n|servant
megver|v|to beat (up); to defeat
nagylelkű|adj|generous
kaland|n|adventure
sebész|n|surgeon
sokk|n|shock
benn|adv|inside
igazságos|adj|just; fair
részvét|n|sympathy; condolences
sérült|adj|injured; damaged
teherautó|n|lorry
hű|interj|wow
alakú|adj|-shaped
remélhetőleg|adv|hopefully
felrobban|v|to blow up; to explode
megszeg|v|to break (a promise or law)
ellenáll|v|to resist
ősi|adj|ancient; ancestral
kihúz|v|to pull out; to cross out
semmiféle|pron|no … whatsoever
eredményez|v|to result in
mocsok|n|filth
hány|v|to vomit; to toss
illetékes|adj|competent; in charge
belegondol|v|to think about it; to consider
rejtély|n|mystery
megbán|v|to come to regret
láthatatlan|adj|invisible
elővigyázatos|adj|cautious
szán|n|sleigh
kötelezettség|n|obligation
tv|n|TV
eltart|v|to support (a family); to last
öl|n|lap (of someone seated)
királyi|adj|royal
tisztviselő|n|official
könnyedén|adv|with ease
megbánt|v|to hurt (someone's feelings)
zsák|n|sack
bizalmas|adj|confidential; intimate
bejár|v|to travel all over; to commute
helytelen|adj|incorrect; improper
egyeztet|v|to coordinate; to agree (a time)
pöcs|n|[vulgar] prick
benneteket|pron|you (as the object, several people)
ellenséges|adj|hostile
süket|adj|deaf (siket is the respectful word)
előrejelzés|n|forecast
elutasítás|n|rejection
maradék|n|leftovers; remainder
ideg|n|nerve
klinika|n|clinic
irányul|v|to be aimed at
düh|n|rage
alagút|n|tunnel
beavatkozik|v|to intervene
tipp|n|tip; guess
net|n|the net; [informal] internet
átkoz|v|to curse
ameddig|adv|as long as; as far as
magunk|pron|ourselves
fair|adj|fair; sporting
bohóc|n|clown
jogos|adj|justified; rightful
ráz|v|to shake
figyelmeztetés|n|warning
műtő|n|operating theatre
éles|adj|sharp
műszaki|adj|technical; engineering
cigi|n|[informal] cigarette
vasút|n|railway
túl|prefix|over; beyond (túlél, túllép)
uralkodik|v|to reign; to rule
bőven|adv|amply; plenty
gyermekkor|n|childhood
hajnali|adj|dawn; early-morning
elmúlik|v|to pass; to be over
akadémia|n|academy
zombi|n|zombie
főként|adv|mainly
mag|n|seed; core
túloz|v|to exaggerate
becsületes|adj|honest
nyáron|adv|in summer
festett|adj|painted; dyed
stabil|adj|stable
dicsőség|n|glory
indokol|v|to give reasons for; to justify
puszta|n|puszta (the grassland of the Great Plain)
elvtárs|n|comrade
csalódik|v|to be disappointed
halk|adj|quiet; soft
megalapít|v|to found; to establish
elbűvöl|v|to charm; to enchant
kiszámít|v|to calculate
büszkélkedik|v|to take pride in
megnevez|v|to name; to identify
főtér|n|main square
körút|n|boulevard; tour
labdarúgás|n|football
műemlék|n|historic building
népszavazás|n|referendum
panzió|n|guest house
szocializmus|n|socialism
budapesti|adj|of Budapest
magyarországi|adj|of Hungary; in Hungary
keresztel|v|to christen
megszavaz|v|to vote through
szalag|n|ribbon; tape
elnézés|n|pardon; forgiveness
vétel|n|purchase; reception (of a signal)
tán|part|perhaps (informal or literary)
hozzátok|pron|to you; to your place (several people)
rémes|adj|ghastly
keveset|adv|little; not much
négyes|adj|number four
megfigyelés|n|observation; surveillance
biblia|n|bible
nyomorult|adj|wretched
korlátozott|adj|limited
felsőfokú|adj|higher (of education); advanced
lazít|v|to relax; to loosen
show|n|show
idehoz|v|to bring here
féreg|n|worm
jövedelem|n|income
lejárat|n|expiry; way down
szül|v|to give birth
szívroham|n|heart attack
nagykövet|n|ambassador
részleg|n|department
átgondol|v|to think through
rólunk|pron|about us
beismer|v|to admit; to own up to
értelmetlen|adj|pointless; meaningless
rabszolga|n|slave
keresztény|adj|Christian
egyén|n|individual
fizikai|adj|physical
kedvelt|adj|popular; well-liked
kiesik|v|to fall out; to be knocked out
barlang|n|cave
elfut|v|to run away
heti|adj|weekly
tű|n|needle
olimpiai|adj|Olympic
gyújt|v|to light; to ignite
kitart|v|to persevere; to hold out
bűzlik|v|to stink
elegáns|adj|elegant
pajtás|n|pal
idővel|adv|in time; eventually
külföldre|adv|abroad (of going there)
hazafelé|adv|on the way home
befog|v|to cover (one's mouth or ears); to harness
bájos|adj|charming
vonul|v|to march; to move in procession
feszült|adj|tense
hűség|n|loyalty
megcsal|v|to cheat on
mókás|adj|funny
cella|n|cell (in a prison)
maszk|n|mask
beválik|v|to prove good; to work well
ellenkező|adj|opposite; contrary
felül|postp|above; over (with -n)
megérint|v|to touch; to move (emotionally)
elvégre|adv|after all
irodalmi|adj|literary
eltemet|v|to bury; to lay to rest
fertőzés|n|infection
bulizik|v|to party
duma|n|chat; patter (slang)
temet|v|to bury
büntet|v|to punish
becsül|v|to respect; to estimate
kóma|n|coma
ébresztő|n|alarm; wake-up call
róluk|pron|about them
kínoz|v|to torture; to torment
pont|adv|exactly; just
kirabol|v|to rob (a person or place)
logikus|adj|logical
halálozás|n|death (in official use)
tigris|n|tiger
col|n|inch
harap|v|to bite
túlságos|adj|excessive
eszméletlen|adj|unconscious; [informal] incredible
indíték|n|motive
téves|adj|mistaken
infó|n|[informal] info
félig|adv|half; halfway
baseball|n|baseball
jóindulatú|adj|well-meaning; benign
széf|n|safe (for valuables)
isteni|adj|divine; heavenly
hoppá|interj|oops
sérül|v|to be injured; to be damaged
négyszemközt|adv|in private; one to one
törvényes|adj|lawful
legszebb|adj|most beautiful
centi|n|[informal] centimetre
fejében|postp|in return for
hozzájuk|pron|to them; to their place
hálaadás|n|thanksgiving
pite|n|pie
elegendő|adj|sufficient
bravó|interj|bravo
összefut|v|to run into (someone)
erőltet|v|to force; to strain
genetika|n|genetics
edzés|n|training; workout
elájul|v|to faint
fivér|n|[formal] brother
pisil|v|to pee
járőr|n|patrol
nyári|adj|summer
kényelmetlen|adj|uncomfortable
nukleáris|adj|nuclear
fizetett|adj|paid
meggyőző|adj|convincing
bűnügyi|adj|criminal; crime
terápia|n|therapy
sajnálat|n|regret; pity
bél|n|intestine
áru|n|goods
szél#edge|n|edge; margin; outskirts|B1|A falu szélén lakunk.|We live on the edge of the village.
tartó|adj|lasting (for a time); heading for|B2|A Bécsbe tartó vonat késik.|The train heading for Vienna is late.
basszus|n|bass (in music)|B2|Apám basszust énekel a kórusban.|My father sings bass in the choir.
`;
