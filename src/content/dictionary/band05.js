export default `
ítél|v|to judge; to sentence
házasodik|v|to get married||A szüleim fiatalon házasodtak.|My parents married young.
elhoz|v|to bring along; to fetch||Elhoztad a fényképeket?|Did you bring the photographs?
emelet|n|floor; storey (above the ground)||Az iroda a második emeleten van.|The office is on the second floor.
fér|v|to fit; to have room||Hány ember fér az autóba?|How many people fit in the car?
fáradt|adj|tired||Estére nagyon fáradt leszek.|I will be very tired by evening.
foglalkozás|n|occupation; session||A foglalkozásom könyvelő.|I am an accountant by occupation.
vidék|n|countryside; region||Vidéken nőttem fel.|I grew up in the countryside.
maximális|adj|maximum
ébred|v|to wake; to be waking up||Ma korán ébredtem.|I woke early today.
nagyapa|n|grandfather||A nagyapám asztalos volt.|My grandfather was a joiner.
érkezés|n|arrival||Érkezés után bejelentkezünk a szállodába.|After arrival we check in at the hotel.
noha|conj|although
azonosít|v|to identify
megakadályoz|v|to prevent
leginkább|adv|most of all
kivéve|postp|except||Mindennap dolgozom, kivéve vasárnap.|I work every day except Sunday.
egyezmény|n|convention; agreement
szex|n|sex
következtében|postp|as a result of
biztosító|n|insurance company
mérkőzés|n|match (in sport)
levesz|v|to take off; to take down||Az ajtóban levesszük a cipőnket.|We take off our shoes at the door.
vádol|v|to accuse
gyűrű|n|ring||Ez a gyűrű a nagyanyámé volt.|This ring was my grandmother's.
megtanul|v|to learn (fully); to master||Megtanultam a verset.|I've learnt the poem.
kolléga|n|colleague||A kollégáim segítőkészek.|My colleagues are helpful.
hazajön|v|to come home||Mikor jössz haza?|When are you coming home?
esetleges|adj|possible; any that may arise
televízió|n|television
körül|postp|around; about (a time)||Nyolc körül érkezem.|I will arrive around eight.
fúj|v|to blow||Erősen fúj a szél.|The wind is blowing hard.
közönség|n|audience
bácsi|n|uncle; Mr (for an older man)||Pista bácsi a szomszédunk.|Uncle Pista is our neighbour.
kidob|v|to throw out||Kidobtuk a régi újságokat.|We threw out the old newspapers.
felmérés|n|survey
mindannyian|pron|all of us, you or them
piaci|adj|market
imádkozik|v|to pray||A nagymamám magyarul imádkozott.|My grandmother prayed in Hungarian.
mekkora|pron|how big; what size||Mekkora a lakásotok?|How big is your flat?
abbahagy|v|to stop (doing); to give up||Abbahagytam a dohányzást.|I've given up smoking.
forró|adj|hot; boiling||Vigyázz, forró a leves!|Careful, the soup is hot!
nyugodtan|adv|calmly; feel free to||Kérdezz nyugodtan!|Feel free to ask!
seb|n|wound||Szépen gyógyul a seb.|The wound is healing nicely.
műtét|n|operation; surgery||Jól sikerült a műtét.|The operation went well.
pohár|n|glass (for drinking)||Kaphatok egy pohár vizet?|May I have a glass of water?
megnyer|v|to win (a prize or match); to win over||Megnyertük a meccset.|We won the match.
kizár|v|to exclude; to lock out
leül|v|to sit down||Üljön le, kérem!|Sit down, please.
lent|adv|down; downstairs; below||Lent várlak a kapunál.|I will wait for you down at the gate.
odaad|v|to hand over; to give||Odaadtam a kulcsot a szomszédnak.|I gave the key to the neighbour.
árfolyam|n|exchange rate
külföldi|adj|foreign; from abroad||Sok külföldi diák tanul itt.|Many foreign students study here.
pályázat|n|application (for a job or grant); tender
tartó|n|holder
végződik|v|to end (in a certain way)||A mese jól végződik.|The story ends well.
foglalás|n|booking; reservation||Van foglalásom Nagy névre.|I have a booking in the name of Nagy.
benyújt|v|to submit; to file||A konzulátuson nyújtottam be a kérelmet.|I submitted the application at the consulate.
vihar|n|storm||Vihar közeledik.|A storm is coming.
ápol|v|to nurse; to keep up (a tradition)||Otthon ápoljuk a magyar hagyományokat.|We keep up Hungarian traditions at home.
csúnya|adj|ugly; nasty||Csúnya idő van.|The weather is nasty.
macska|n|cat||Megetetted a macskát?|Have you fed the cat?
feláll|v|to stand up||Mindenki felállt a helyéről.|Everyone stood up from their seats.
öltözik|v|to get dressed||Télen melegen öltözünk.|We dress warmly in winter.
nemsokára|adv|soon; before long||Nemsokára itt a tavasz.|Spring will soon be here.
akadályoz|v|to hinder; to obstruct
elképzelés|n|idea; notion
faj|n|species; race
vallomás|n|confession; testimony
szerinted|pron|[informal] in your opinion
elenged|v|to let go; to release||Ne engedd el a kezem!|Don't let go of my hand.
megfelel|v|to be suitable; to meet (a requirement)||Megfelel Önnek a keddi időpont?|Does the Tuesday appointment suit you?
alkalmas|adj|suitable
hálózat|n|network
elfoglal|v|to occupy; to take (a seat)||Foglalják el a helyüket!|Take your seats.
átlagos|adj|average
iránti|adj|towards; for
áll|n|chin
stílus|n|style
termék|n|product
ehhez|pron|to this; for this
felébred|v|to wake up||Felébredtem a zajra.|I woke up at the noise.
vonatkozik|v|to apply to; to refer to
társadalom|n|society
kivétel|n|exception||Most kivételt teszek.|I will make an exception this time.
valószínű|adj|probable; likely||Nem valószínű, hogy esni fog.|It is not likely to rain.
szociális|adj|social; welfare
lejár|v|to expire; to run out||Jövőre lejár az útlevelem.|My passport expires next year.
akkori|adj|of that time
lap|n|sheet; page; newspaper; card
menekül|v|to flee
megeszik|v|to eat up||A kutya megette a kolbászt.|The dog ate the sausage.
felnőtt|n|adult||Két felnőtt és egy gyerek jön.|Two adults and one child are coming.
önnek|pron|to you; [formal] for you
törődik|v|to care about
teher|n|load; burden
házas|adj|married||Öt éve vagyok házas.|I have been married for five years.
egyesül|v|to unite; to become one
mindenhol|adv|everywhere||Mindenhol lehet kártyával fizetni.|You can pay by card everywhere.
fürdik|v|to have a bath; to bathe||A gyerekek a tóban fürdenek.|The children are bathing in the lake.
pokol|n|hell
királynő|n|queen (reigning)
elkövet|v|to commit
zuhanyozik|v|to have a shower||Minden reggel zuhanyozom.|I have a shower every morning.
orvosi|adj|medical||Hozzon orvosi igazolást!|Bring a medical certificate.
elolvas|v|to read (to the end)||Elolvastam a leveledet.|I've read your letter.
szag|n|smell||Füst szagát érzem.|I can smell smoke.
örökség|n|inheritance; heritage
kanadai|adj|Canadian
pasi|n|guy; [informal] boyfriend
mutatkozik|v|to show oneself; to appear
mosogat|v|to wash up; to do the dishes||Ma én mosogatok.|I'm washing up today.
koncentrál|v|to concentrate
híd|n|bridge||A híd összeköti Budát és Pestet.|The bridge links Buda and Pest.
kiadás|n|expense; edition
globális|adj|global
ingyen|adv|free of charge||A gyerekek ingyen utaznak.|Children travel free.
madár|n|bird||Énekelnek a madarak.|The birds are singing.
megkezd|v|to commence; to start on
folyamán|postp|during; in the course of
tó|n|lake||Körbebicikliztük a tavat.|We cycled round the lake.
lélegzik|v|to breathe||Lélegezzen mélyeket!|Take deep breaths.
elkészül|v|to be finished; to get ready||Mikor készül el a fordítás?|When will the translation be ready?
has|n|belly; stomach||Tele a hasam.|My belly is full.
jelölt|n|candidate
becsuk|v|to close; to shut||Csukd be az ajtót!|Close the door.
utal|v|to refer; to transfer (money)
bevétel|n|revenue
elindul|v|to set off; to start out||Reggeli után elindulunk.|We'll set off after breakfast.
tisztel|v|to respect||Nagyon tisztelem a tanáromat.|I respect my teacher very much.
képesség|n|ability
déli|adj|southern; midday||Szerbia Magyarország déli szomszédja.|Serbia is Hungary's southern neighbour.
legalábbis|adv|at least; at any rate
megbeszélés|n|meeting; discussion||Tízkor megbeszélésem van.|I have a meeting at ten.
éj|n|night (literary)
megtiszteltetés|n|honour||Nagy megtiszteltetés ez számomra.|This is a great honour for me.
tucat|num|dozen
illet|v|to concern; to be due to
rajongó|n|fan; admirer
ezenkívül|adv|apart from this; in addition
elektronikus|adj|electronic
kijelent|v|to declare
ipar|n|industry
jó éjszakát|phr|good night
jó estét|phr|good evening
jó étvágyat|phr|enjoy your meal
jó hétvégét|phr|have a good weekend
jó napot|phr|hello; good day
jó napot kívánok|phr|good morning; good afternoon (polite)
jó reggelt|phr|good morning
jó szórakozást|phr|have fun
jó utat|phr|have a good journey
köszönöm szépen|phr|thank you very much
háttér|n|background
említett|adj|mentioned
zászló|n|flag||Ünnepnapon kitesszük a zászlót.|We put the flag out on public holidays.
kereskedelem|n|trade
művészet|n|art||Nem értek a modern művészethez.|I know little about modern art.
esti|adj|evening||Az esti vonattal jövök.|I am coming on the evening train.
szakember|n|specialist
idióta|adj|idiotic
anyu|n|mum
szokásos|adj|usual
liberális|adj|liberal
gyökér|n|root||Fontosak nekem a magyar gyökereim.|My Hungarian roots are important to me.
éjfél|n|midnight||Éjfélkor elénekeljük a Himnuszt.|At midnight we sing the national anthem.
felnő|v|to grow up||Egy kis faluban nőttem fel.|I grew up in a small village.
kamat|n|interest (on money)
unalmas|adj|boring||Unalmas volt a film.|The film was boring.
segg|n|[vulgar] arse
műszer|n|instrument
résztvevő|n|participant
zenei|adj|musical
egyrészt|adv|on the one hand
érdemes|adj|worthwhile||Érdemes előre jegyet venni.|It is worth buying a ticket in advance.
demokratikus|adj|democratic
előfordul|v|to occur; to happen sometimes||Ez bárkivel előfordulhat.|This can happen to anyone.
alkalmazott|n|employee
velünk|pron|with us
elem|n|element; battery
fok|n|degree||Ma harminc fok lesz.|It will be thirty degrees today.
megiszik|v|to drink up||Idd meg a teádat!|Drink up your tea.
parancsol|v|to command; to wish for (in polite offers)||Mit parancsol?|What would you like?
elkésik|v|to arrive late||Elkéstem a munkából.|I was late for work.
kihasznál|v|to make the most of; to exploit
továbbra|adv|for the future (továbbra is: still)
veszt|v|to lose; to be defeated
fertőzött|adj|infected
elérhető|adj|available; reachable
tévé|n|TV||Mi megy a tévében?|What is on TV?
jellemez|v|to describe; to characterise
küzdelem|n|struggle
napos|adj|sunny; … days old
megmagyaráz|v|to explain; to account for||Mindent meg tudok magyarázni.|I can explain everything.
fura|adj|odd; [informal] weird
váll|n|shoulder||A vállára vette a táskát.|He put the bag over his shoulder.
ing|n|shirt||Kivasaltam az inget.|I have ironed the shirt.
szán|v|to intend (for); to pity
lövés|n|shot
ingyenes|adj|free of charge||A belépés ingyenes.|Admission is free.
belügyminisztérium|n|interior ministry
közelebb|adv|closer
tárca|n|wallet; ministry
kiált|v|to shout; to cry out||Valaki segítségért kiáltott.|Someone cried out for help.
alól|postp|from under||A kutya kibújt az asztal alól.|The dog crawled out from under the table.
folyton|adv|constantly
ellene|pron|against him, her or it
nyugszik|v|to rest; to set (of the sun)
számtalan|num|countless
használt|adj|used; second-hand||Használt autót vettünk.|We bought a second-hand car.
falu|n|village||A falunkban ezren élnek.|A thousand people live in our village.
herceg|n|prince; duke
reakció|n|reaction
ős|n|ancestor||Az őseim Erdélyben éltek.|My ancestors lived in Transylvania.
központi|adj|central
továbbá|conj|furthermore
megtagad|v|to refuse; to disown
róka|n|fox
viselkedés|n|behaviour
adag|n|portion; dose||Egy kis adagot kérek.|A small portion, please.
ismerős|n|acquaintance||Egy ismerősöm ajánlotta ezt a helyet.|An acquaintance of mine recommended this place.
mégsem|conj|still not; not after all
rendszeresen|adv|regularly||Rendszeresen sportolok.|I do sport regularly.
kissé|adv|slightly
atya|n|father (a priest, or God)
december|n|December||December végén hazautazom.|I am travelling home at the end of December.
legfontosabb|adj|most important
miszerint|conj|according to which; to the effect that
ősz|n|autumn||Ősszel van a szüret.|The grape harvest is in autumn.
bocsánat|n|forgiveness; pardon
tapasztal|v|to experience||Azt tapasztalom, hogy az emberek kedvesek.|I find that people are kind.
pap|n|priest
igényel|v|to apply for; to require||Új útlevelet szeretnék igényelni.|I'd like to apply for a new passport.
barna|adj|brown||Barna szemem van.|I have brown eyes.
jobbra|adv|to the right||Jobbra van a lift.|The lift is to the right.
látogat|v|to visit; to attend (regularly)||Sok turista látogat Egerbe.|Many tourists visit Eger.
ver|v|to beat
meglep|v|to surprise||Meglepett a kérdés.|The question surprised me.
végzett|adj|qualified; graduated
örökre|adv|for good; forever||Örökre hálás leszek neked.|I will be grateful to you forever.
nyomozó|n|detective
fedez|v|to cover (costs); to give cover to
elleni|adj|against; anti-
felvétel|n|recording; admission
bármikor|adv|at any time||Bármikor felhívhatsz.|You can call me at any time.
tőlem|pron|from me
körüli|adj|around
apu|n|dad
ünnep|n|holiday; celebration||Augusztus huszadika nemzeti ünnep.|The twentieth of August is a national holiday.
spórol|v|to save (money)||Lakásra spórolunk.|We're saving for a flat.
tér|v|to turn; to return
történelmi|adj|historical
szándék|n|intention
elkerül|v|to avoid||Szeretném elkerülni a dugót.|I'd like to avoid the traffic jam.
panaszkodik|v|to complain||Mindig az időjárásra panaszkodik.|He's always complaining about the weather.
fotó|n|photo
hold|n|moon||Feljött a hold.|The moon has risen.
kelt|v|to wake (someone); to arouse
fejlődés|n|development; progress
változat|n|version; variant
szereplő|n|character; performer
disznó|n|pig
összefüggés|n|connection; correlation
határidő|n|deadline||Pénteken jár le a határidő.|The deadline is on Friday.
ezáltal|adv|by this means
távolság|n|distance
tartalom|n|content
ment|v|to save; to rescue||Az orvosok életeket mentenek.|Doctors save lives.
készpénz|n|cash||Csak készpénzt fogadunk el.|We accept only cash.
rekord|n|record (best result)
rúg|v|to kick
birtok|n|estate; possession
ördög|n|devil
koncert|n|concert||Van két jegyem a koncertre.|I have two tickets for the concert.
ugyanez|pron|this same (one)
munkahelyi|adj|workplace; at work
meggondol|v|to think over; to reconsider||Meggondoltam magam.|I've changed my mind.
amelyik|pron|the one which; whichever||Azt kérem, amelyik olcsóbb.|I would like the one which is cheaper.
teremt|v|to create
szűz|adj|virgin
eljut|v|to get as far as; to reach
némi|pron|some; a little
tagad|v|to deny
kinéz|v|to look (good or bad); to look out||Nagyon jól nézel ki.|You look very good.
kiabál|v|to shout; to keep yelling||Ne kiabálj velem!|Don't shout at me.
nyílt|adj|open; frank
minta|n|pattern; sample
tolvaj|n|thief||Elfogták a tolvajt.|They have caught the thief.
illat|n|scent; pleasant smell||Szeretem a friss kenyér illatát.|I love the smell of fresh bread.
megszületik|v|to be born; to come into the world||Megszületett az unokánk.|Our grandchild has been born.
befektetés|n|investment
minőség|n|quality
egyéb|pron|other; else
elnyer|v|to win; to be awarded
létesítmény|n|facility
gőz|n|steam
öltöny|n|suit (a man's)||Öltönyben megyek az eskütételre.|I am going to the oath ceremony in a suit.
korán|adv|early||A pék korán kel.|The baker gets up early.
nyitva|adv|open||A múzeum hatig van nyitva.|The museum is open until six.
megkezdődik|v|to commence; to get started
termel|v|to produce; to grow (crops)||Ezen a vidéken bort termelnek.|Wine is produced in this region.
másrészt|adv|on the other hand
szerinti|adj|according to
mosdó|n|toilet; washbasin||A mosdó a folyosó végén van.|The toilet is at the end of the corridor.
minimális|adj|minimal
velük|pron|with them
felel|v|to answer; to be responsible||Minden kérdésre felelt.|She answered every question.
kétszáz|num|two hundred
betölt|v|to reach (an age); to fill (a post); to load||A lányom betöltötte a tizennyolcat.|My daughter has turned eighteen.
cucc|n|[informal] stuff
kedvezmény|n|discount||A diákok kedvezményt kapnak.|Students get a discount.
elmagyaráz|v|to explain (in full)||Elmagyarázná még egyszer?|Would you explain it once more?
amilyen|pron|such as; the kind that
erőszak|n|violence
közvélemény|n|public opinion
réteg|n|layer
román|adj|Romanian||Román állampolgár vagyok.|I am a Romanian citizen.
megbízható|adj|reliable||Megbízható szerelőt ajánlottak.|They recommended a reliable mechanic.
összehasonlít|v|to compare||Összehasonlítjuk az árakat.|We compare the prices.
árnyék|n|shade; shadow||Maradjunk az árnyékban!|Let's stay in the shade!
rendkívüli|adj|extraordinary
felhasznál|v|to use up; to make use of
ellentét|n|opposite; conflict
összhang|n|harmony
odamegy|v|to go there; to go up to||Odamentem az ablakhoz.|I went up to the window.
kudarc|n|failure
kabát|n|coat||Vedd fel a kabátodat!|Put on your coat!
igazgatóság|n|directorate; board of directors
belga|adj|Belgian
szakasz|n|section; stage; platoon
tizenegy|num|eleven
terjed|v|to spread; to extend
mester|n|master; craftsman
angolul|adv|in English||Beszél angolul?|Do you speak English?
amióta|adv|ever since||Amióta itt élek, sokat sétálok.|Ever since I have lived here, I have walked a lot.
kiadó|n|publisher
zárva|adv|closed||Vasárnap zárva vagyunk.|We are closed on Sundays.
színpad|n|stage
lámpa|n|lamp; traffic light||Kapcsold le a lámpát!|Switch off the lamp!
visszautasít|v|to refuse; to turn down
gonosz|adj|evil; wicked
megvásárol|v|to purchase
láz|n|fever||Magas lázam van.|I have a high fever.
fázik|v|to feel cold||Fázom kabát nélkül.|I'm cold without a coat.
gondolkozik|v|to think; to reflect
felügyelet|n|supervision
por|n|dust; powder
hibázik|v|to make a mistake||Mindenki hibázik néha.|Everyone makes mistakes sometimes.
kijárat|n|exit||Nem találom a kijáratot.|I cannot find the exit.
sár|n|mud
római|adj|Roman
üzleti|adj|business
szexuális|adj|sexual
amennyiben|conj|provided that; in so far as
szemüveg|n|glasses||Olvasáshoz szemüveget használok.|I use glasses for reading.
közgazdász|n|economist
eltűnt|adj|missing; vanished
csirke|n|chicken||Vasárnap rántott csirke lesz.|We are having fried chicken on Sunday.
ügyész|n|prosecutor
sehol|adv|nowhere||Sehol sem találom a szemüvegem.|I cannot find my glasses anywhere.
mama|n|mum; granny
csodás|adj|wonderful
hullám|n|wave
tető|n|roof; top||Meg kell javítani a tetőt.|The roof needs repairing.
mögé|postp|to behind||A fiú a fa mögé bújt.|The boy hid behind the tree.
szervezett|adj|organised
látogatás|n|visit
ellop|v|to steal; to make off with
eltör|v|to break (something); to snap||Eltörtem egy tányért.|I broke a plate.
jég|n|ice||Jég nélkül kérem.|Without ice, please.
padló|n|floor||Felmostam a padlót.|I have mopped the floor.
tojás|n|egg||Főztem két tojást.|I boiled two eggs.
bemutató|n|premiere; demonstration
anélkül|conj|without that (anélkül, hogy: without doing)
hajt|v|to drive; to fold; to bend
eddigi|adj|so far; previous
elmenekül|v|to flee; to get away
bolond|adj|foolish; mad
megszokik|v|to get used to||Megszoktam a korai kelést.|I've got used to getting up early.
per|n|lawsuit
csont|n|bone
memória|n|memory
közeledik|v|to approach; to draw near||Közeledik a karácsony.|Christmas is approaching.
ukrán|adj|Ukrainian||Az édesanyám ukrán.|My mother is Ukrainian.
rohan|v|to rush; to dash||Rohanok, mert indul a vonat.|I'm rushing because the train is leaving.
nélküli|adj|without; -less
kisebb|adj|smaller
picsa|n|[vulgar] arse
szépen|adv|nicely; beautifully
megállít|v|to stop (someone or something)
néni|n|auntie; Mrs (for an older woman)||Mari néni virágot árul.|Auntie Mari sells flowers.
mellette|pron|next to him, her or it; in favour of it
erősít|v|to strengthen; to fasten
rögzít|v|to fix; to record
úgynevezett|adj|so-called
gyűjt|v|to collect||A nagybátyám bélyeget gyűjt.|My uncle collects stamps.
vállalkozás|n|business; enterprise
művel|v|to cultivate; to be up to
kilátás|n|view; prospect||A várból szép a kilátás.|There is a fine view from the castle.
maguk|pron|themselves; you (several people, formal)
családi|adj|family||Családi ünnepre készülünk.|We are getting ready for a family celebration.
parancsnok|n|commander
alakít|v|to shape; to form; to play (a role)
szülőváros|n|home town||Meséljen a szülővárosáról!|Tell me about your home town.
kifelé|adv|outwards
lop|v|to steal
betű|n|letter (of the alphabet)||Nyomtatott betűkkel írjon!|Write in block letters.
farkas|n|wolf
megfog|v|to take hold of; to catch||Megfognád a táskámat?|Would you hold my bag?
fogoly|n|prisoner; partridge
bátya|n|elder brother (bátyja: his or her elder brother)
amúgy|adv|anyway; otherwise
csodál|v|to admire||Csodálom a bátorságodat.|I admire your courage.
kert|n|garden||Paradicsomot termesztek a kertben.|I grow tomatoes in the garden.
`;
