export default `
elősegítés|n|promotion; furthering
ifjúkor|n|youth
jegyiroda|n|ticket office
regiszter|n|register
tagozat|n|section (of a school or body)
ruhásszekrény|n|wardrobe; closet
hagyatkozik|v|to rely {valakire/valamire}
fődíj|n|first prize
bűnszervezet|n|criminal organisation
fennhatóság|n|authority; sovereignty
árszint|n|price level
ellensúlyoz|v|to counterbalance; to offset
büntethető|adj|punishable
idegenvezetés|n|guided tour
torlódás|n|congestion; traffic jam
szaktudás|n|expertise
félsziget|n|peninsula
könyvkiadás|n|book publishing
alapdiploma|n|bachelor's degree
antitest|n|antibody
lavíroz|v|to manoeuvre; to maneuver
célzat|n|intent
boldogulás|n|getting on in life; prosperity
rezonancia|n|resonance
specifikus|adj|specific
kiszolgáltat|v|to hand over {valakit, valakinek}; to leave at the mercy of {valakit, valakinek}
vádhatóság|n|prosecution
autóipar|n|car industry
árpa|n|barley; stye
mértéktelen|adj|immoderate; excessive
kislemez|n|single (a record)
életmű|n|life's work
elkülönül|v|to be separate {valamitől}
textília|n|textile
passzus|n|passage (of a text)
népszerűsít|v|to popularise; to promote
hódítás|n|conquest
középvállalkozás|n|medium-sized enterprise
átváltható|adj|convertible
bárminemű|pron|of any kind
megkötés|n|restriction; conclusion (of a contract)
példaértékű|adj|exemplary
visszajuttat|v|to return (something) {valamit, valakinek}
árzuhanás|n|collapse in prices
átnevez|v|to rename
szír|adj|Syrian
akadémikus|n|member of an academy
ellenző|n|opponent; visor
alvajárás|n|sleepwalking
macedón|adj|Macedonian
angolszász|adj|Anglo-Saxon
előretör|v|to push forward
befagyaszt|v|to freeze (prices or assets)
suhan|v|to glide; to whizz
beszerel|v|to install {valamit, valamibe}
rajtaüt|v|to ambush {valakin}
hazaindul|v|to set off for home
megrendül|v|to be shaken
szöges|adj|spiked; diametrical (of a contrast)
ötcsillagos|adj|five-star
népes|adj|populous; numerous
százszázalékos|adj|hundred per cent
zűrzavaros|adj|chaotic
hangszeres|adj|instrumental
inflációs|adj|inflationary
időszakos|adj|periodic; temporary
ékes|adj|ornate; eloquent
szemérmes|adj|modest; bashful
boltozatos|adj|vaulted
ezüstös|adj|silvery
erdős|adj|wooded
ismeretes|adj|[formal] known
szórványos|adj|sporadic
epés|adj|bilious; caustic
tetemes|adj|considerable
gyorsul|v|to accelerate
pofás|adj|[informal] nifty
párkapcsolati|adj|of a couple's relationship
átterjed|v|to spread {valamire}
merészkedik|v|to venture {valahova}
szponzorál|v|to sponsor
cigarettázik|v|to smoke cigarettes
söröző|n|pub; beer hall
beterjeszt|v|to submit (a bill)
megsegít|v|to help out
elröppen|v|to fly away; to fly by
tengerkék|adj|sea blue; navy blue
összetákol|v|to cobble together
megszólaltat|v|to sound (an instrument); to interview
göngyöl|v|to roll up; to wrap
kiújul|v|to flare up again
elsodor|v|to sweep away
elzarándokol|v|to make a pilgrimage {valahova}
fűző|n|lace (of a shoe); corset
leszerepel|v|to make a poor showing
licitál|v|to bid {valamire}
benevez|v|to enter (a contest) {valamire}
megszépül|v|to become more beautiful
beérkezik|v|to come in; to be received
lokalizál|v|to locate; to localise
sugdolózik|v|to whisper together
vonó|n|bow (of a violin)
újragondol|v|to rethink
voksol|v|to vote {valakire/valamire}
meghirdet|v|to advertise; to announce
lábbeli|n|footwear
társul|v|to join forces {valakivel}; to accompany {valamihez}
megelőlegez|v|to advance (money or trust)
lottózik|v|to play the lottery
belefúj|v|to blow into {valamibe}
gerjeszt|v|to generate; to stir up
kiszélesít|v|to widen
továbbfejlődik|v|to develop further
zuhogó|adj|pouring (of rain)
visszarepül|v|to fly back
kérő|n|suitor
nekiütközik|v|to bump into {valakinek/valaminek}
nevetgél|v|to giggle
megtermel|v|to produce; to grow
újraindul|v|to restart
megfeketedik|v|to turn black
előidéz|v|to bring about; to cause
betekint|v|to look into {valamibe}; to inspect (files) {valamibe}
serdülő|n|adolescent
legyárt|v|to manufacture
megrendít|v|to shake (deeply)
erőszakoskodik|v|to use force {valakivel}; to be pushy
egyenlítő|n|equator
beviharzik|v|to storm in
eloszlat|v|to dispel
elapad|v|to dry up
spekulál|v|to speculate
nevező|n|denominator; entrant
lemenő|adj|setting (of the sun); descending
felfrissül|v|to be refreshed
visszalép|v|to step back; to withdraw {valamitől}
letisztul|v|to become clear
fizetendő|adj|payable
mérséklődik|v|to moderate; to ease
kivonul|v|to withdraw {valahonnan}; to march out
késlekedik|v|to delay {valamivel}
megélénkül|v|to liven up
helybeli|adj|local
térítő|n|missionary; tropic
újraéled|v|to revive
leterhel|v|to overburden
betétes|n|depositor
kampányol|v|to campaign
zavartalan|adj|undisturbed; smooth
szorítkozik|v|to confine oneself {valamire}
cégvezető|n|company manager
egyeduralkodó|n|autocrat
olajfinomító|n|oil refinery
könyvkiadó|n|publisher
piackutató|n|market researcher
számlatulajdonos|n|account holder
filmrendező|n|film director
védőháló|n|safety net
világháló|n|World Wide Web
másodfokú|adj|second-degree; of appeal (of a court)
árusít|v|to sell; to have on sale
fellelkesít|v|to enthuse
szerveződik|v|to be organised; to form
elszigetelődik|v|to become isolated {valakitől/valamitől}
gyermekvédelmi|adj|child protection
bankközi|adj|interbank
szerszámos|adj|for tools
polgárjogi|adj|civil rights; civil law
semminemű|pron|no kind of
pacák|n|[informal] bloke
paca|n|blot
elektronikai|adj|electronics
párás|adj|humid; misty
szabadtéri|adj|open-air
filmez|v|to film
regisztrációs|adj|registration
ezeréves|adj|thousand-year-old
mindenes|n|general helper; jack of all trades
hagymás|adj|with onions
megdolgozik|v|to work hard for {valamiért}
mikrohullámú|adj|microwave
szalonnás|adj|with bacon
útszéli|adj|roadside; vulgar
kilencéves|adj|nine-year-old
melós|n|[informal] labourer
beesett|adj|sunken; hollow
beesik|v|to fall in {valahova}; [informal] to turn up
komédiás|n|comedian; strolling player
manuálisan|adv|manually
szabadalmi|adj|patent
elmosódott|adj|blurred
elmosódik|v|to blur
eltorzul|v|to become distorted
háromdimenziós|adj|three-dimensional
rögös|adj|bumpy; rough (of a road)
férőhelyes|adj|with … places
veszteséges|adj|loss-making
honos|adj|native {valahol}
angolos|adj|English-style
kétsávos|adj|two-lane
egyhetes|adj|one-week
koronás|adj|crowned
kétágyas|adj|with two beds
kétnapos|adj|two-day
korrupciós|adj|of corruption
egyszintes|adj|single-storey
koalíciós|adj|coalition
szobás|adj|with … rooms
kiszivárog|v|to leak out
munkáspárti|adj|of the labour party
elhúzódik|v|to drag on; to move away {valakitől}
megadatik|v|to be granted {valakinek}
kosarazik|v|to play basketball
áthajt|v|to drive through {valamin}; to drive across {valamin}
elfuserál|v|[informal] to botch
korlátolt|adj|limited (of liability); narrow-minded
rádöbben|v|to realise with a shock {valamire}
elvetemült|adj|depraved
duzzadt|adj|swollen
duzzad|v|to swell
horderejű|adj|of … significance
elcsépelt|adj|hackneyed
megdupláz|v|to double
informál|v|to inform {valakit, valamiről}
esedezik|v|to beg {valamiért}
diagnosztikai|adj|diagnostic
egyenértékű|adj|equivalent {valamivel}
elhal|v|to die away; to die off
törzsfőnök|n|tribal chief
munkáspárt|n|labour party
bolondozik|v|to fool around
arányosan|adv|proportionally
gépiesen|adv|mechanically
számítástechnikai|adj|computing; IT
idegenforgalmi|adj|tourist; of tourism
energetikai|adj|energy
közjogi|adj|constitutional; of public law
adózási|adj|tax
egybehangzóan|adv|unanimously
geopolitikai|adj|geopolitical
ruházati|adj|clothing
tetszőlegesen|adv|as one likes
kincstári|adj|treasury
grafikai|adj|graphic
turisztikai|adj|tourist
belpolitikai|adj|of domestic politics
nyomdai|adj|printing
messzemenően|adv|to a great extent
logisztikai|adj|logistical
esztétikai|adj|aesthetic
meglepetésszerűen|adv|unexpectedly
szabályszerűen|adv|properly; by the rules
páncélterem|n|vault; strongroom
építészeti|adj|architectural
rothadt|adj|rotten
rothad|v|to rot
pecázik|v|[informal] to fish
vígan|adv|merrily
fülledt|adj|sultry; stuffy
mitológiai|adj|mythological
pottyan|v|to plop; to drop
külügyi|adj|of foreign affairs
züllött|adj|dissolute
lírai|adj|lyrical
kifejlett|adj|fully grown
szilánk|n|shard; splinter
túlterhelt|adj|overloaded
túlterhel|v|to overload
aranyozott|adj|gilded
előéletű|adj|with a … record
kiemelt|adj|highlighted; priority
berezel|v|[informal] to get cold feet
borotvál|v|to shave (someone)
indokoltan|adv|with good reason
rátermett|adj|capable; well suited
időköz|n|interval
eltökélten|adv|resolutely
megteremt|v|to create; to bring about
hozzányúl|v|to touch {valakihez/valamihez}
meghiúsul|v|to fall through; to fail
begyullad|v|to become inflamed; [informal] to get scared
elmerül|v|to sink; to be absorbed {valamiben}
nyugalmazott|adj|retired (with a title)
kabaré|n|cabaret
időközi|adj|interim; by- (of an election)
megcsonkít|v|to mutilate
elkalandozik|v|to wander (of thoughts)
kiemelten|adv|especially
aszalt|adj|dried (of fruit)
begyógyul|v|to heal up
tárcsáz|v|to dial
pofázik|v|[vulgar] to shoot one's mouth off
beszivárog|v|to seep in {valahova}; to infiltrate {valahova}
elhízott|adj|obese
elhízik|v|to become obese
kikel|v|to hatch; to sprout; to get out (of bed) {valamiből}
legyengül|v|to grow weak
lehajt|v|to bow (one's head); to drive off (a road) {valamiről}; to gulp down
főzet|n|brew; decoction
felháborodott|adj|indignant
felháborodik|v|to be outraged {valamin}
örvendezik|v|to rejoice
megkésett|adj|belated
megsebez|v|to wound
felfokozott|adj|heightened
továbbfejleszt|v|to develop further
összekapcsol|v|to connect {valamit, valamivel}
spicc|n|tip (of the foot); [informal] tipsiness
megrak|v|to load {valamit, valamivel}
tömörít|v|to compress; to condense; to unite (members)
hintázik|v|to swing
beválogat|v|to select (for a team) {valakit, valamibe}
sokoldalúság|n|versatility
betanít|v|to train (for a job) {valakit, valamire}
előirányoz|v|to earmark; to provide for
pillér|n|pillar
pille|n|moth; butterfly
tagol|v|to divide up; to articulate
vonakodik|v|to be reluctant {-ni}
generál|v|to generate
beillik|v|to fit in {valahova}; to pass for {valaminek}
kifárad|v|to get tired out
berozsdásodik|v|to get rusty
eladósodik|v|to get into debt
belenyúl|v|to reach into {valamibe}; to interfere {valamibe}
visszapattan|v|to bounce back {valamiről}
könnyezik|v|to shed tears; to water (of eyes)
ellenőrizhetetlen|adj|uncontrollable; unverifiable
berobban|v|to burst in; to explode
kombinált|adj|combined
elkülönített|adj|separate; set aside
lenget|v|to wave (something); to swing (something)
ideértve|adv|including
faképnél hagy|vphr|to walk out on {valakit}
torkig van|vphr|to be fed up {valakivel/valamivel}
szomjan hal|vphr|to die of thirst
`;
