export default `
barátnő|n|girlfriend; female friend||A barátnőm szegedi.|My girlfriend is from Szeged.
figyelmeztet|v|to warn||Figyelmeztettem a veszélyre.|I warned him of the danger.
szombat|n|Saturday||Szombaton piacra megyünk.|On Saturday we go to the market.
utál|v|to hate; to detest||Utálok sorban állni.|I hate queuing.
fájdalom|n|pain||Hol érzi a fájdalmat?|Where do you feel the pain?
gyakorlat|n|practice; exercise||Gyakorlat teszi a mestert.|Practice makes perfect.
veszít|v|to lose||Senki sem szeret veszíteni.|Nobody likes losing.
jelentés|n|meaning; report||Ennek a szónak több jelentése van.|This word has several meanings.
világos|adj|light; bright; clear||A nappali tágas és világos.|The living room is spacious and bright.
téma|n|topic; subject||Váltsunk témát!|Let's change the subject!
felső|adj|upper||A poharak a felső polcon vannak.|The glasses are on the top shelf.
mindjárt|adv|in a moment; right away||Mindjárt kész a vacsora.|Dinner will be ready in a moment.
alacsony|adj|short; low||Alacsony a fizetésem.|My salary is low.
kevésbé|adv|less
elveszít|v|to lose (something)||Elveszítettem a kesztyűmet.|I've lost my gloves.
busz|n|bus||Lekéstem a buszt.|I missed the bus.
szokik|v|to get accustomed; to usually do (in its past forms)||Reggel teát szoktam inni.|I usually drink tea in the morning.
tőzsde|n|stock exchange
ilyesmi|pron|something like this; this sort of thing||Ilyesmit még sosem láttam.|I have never seen anything like this.
bemutat|v|to introduce; to present||Bemutatom a feleségemet.|Let me introduce my wife.
megállapodás|n|agreement
miniszterelnök|n|prime minister||A miniszterelnököt az Országgyűlés választja.|The prime minister is elected by the National Assembly.
alkalmaz|v|to employ; to apply||A gyár száz embert alkalmaz.|The factory employs a hundred people.
kilenc|num|nine||A bank kilenckor nyit.|The bank opens at nine.
himnusz|n|anthem; hymn||A Himnuszt Kölcsey Ferenc írta.|Ferenc Kölcsey wrote the words of the national anthem.
elad|v|to sell||Eladtuk a régi autónkat.|We sold our old car.
üt|v|to hit; to strike||Az óra delet ütött.|The clock struck noon.
indít|v|to start (something); to launch||Saját vállalkozást indítok.|I'm starting my own business.
ajánl|v|to recommend; to offer||Melyik bort ajánlja?|Which wine do you recommend?
esemény|n|event||Ez volt az év legfontosabb eseménye.|This was the most important event of the year.
eszköz|n|tool; device; means
képzel|v|to imagine||Képzeld, sikerült a vizsgám!|Just imagine, I passed my exam!
ellenzék|n|opposition (in politics)
legnagyobb|adj|biggest
igyekszik|v|to try hard; to make an effort||Igyekszem helyesen beszélni.|I try hard to speak correctly.
ti|pron|you (several people, informal)||Ti mikor indultok?|When are you leaving?
illetve|conj|and; or rather; respectively||Hétfőn, illetve szerdán vagyunk nyitva.|We are open on Mondays and Wednesdays.
fene|n|hell; damn (in mild curses: a fenébe)
kutya|n|dog||Megsétáltatom a kutyát.|I am taking the dog for a walk.
oktatás|n|education; teaching
tudós|n|scientist; scholar
viszlát|interj|bye; see you||Viszlát holnap!|See you tomorrow!
felvesz|v|to put on; to pick up; to answer (the phone); to hire; to record||Vedd fel a kabátodat!|Put your coat on.
okos|adj|clever||Okos kislány vagy!|You are a clever girl!
japán|adj|Japanese
feltétel|n|condition; requirement||Mik a honosítás feltételei?|What are the conditions for naturalisation?
szállít|v|to transport; to deliver||A teherautó bútort szállít.|The lorry is carrying furniture.
változtat|v|to make a change; to alter||Változtatnunk kell a terven.|We have to change the plan.
internet|n|internet||Az interneten találtam.|I found it on the internet.
korona|n|crown||A koronát az Országházban őrzik.|The crown is kept in the Parliament building.
repül|v|to fly||Holnap Londonba repülünk.|We're flying to London tomorrow.
rengeteg|num|a great many; loads of||Rengeteg dolgom van.|I have loads to do.
megkér|v|to ask (someone to do something)||Megkértem a szomszédot, hogy segítsen.|I asked the neighbour to help.
csatlakozik|v|to join; to connect||Csatlakozhatok hozzátok?|May I join you?
haver|n|mate; [informal] buddy
kávé|n|coffee||Meghívhatlak egy kávéra?|May I buy you a coffee?
száj|n|mouth||Nyissa ki a száját!|Open your mouth.
hasonlít|v|to resemble; to compare||Az apámra hasonlítok.|I look like my father.
látszik|v|to be visible; to seem||Innen jól látszik a vár.|The castle is clearly visible from here.
megszerez|v|to get hold of; to obtain||Megszereztem a jogosítványt.|I got my driving licence.
kedvel|v|to be fond of||Mindenki kedveli az új kollégát.|Everyone likes the new colleague.
szóló|adj|about; addressed to; solo
egyes|adj|certain; individual; number one
szabadság|n|freedom; leave, holiday||Két hét szabadságot vettem ki.|I took two weeks' leave.
fény|n|light||Kevés a fény a szobában.|There is little light in the room.
azóta|adv|since then||Azóta nem beszéltünk.|We have not spoken since then.
tevékenység|n|activity
egyszerre|adv|at the same time; all at once||Ne beszéljetek egyszerre!|Don't all talk at once!
ígér|v|to promise||Ígérem, hogy pontos leszek.|I promise I'll be on time.
hátsó|adj|rear; back||A hátsó ajtónál szálljon le!|Get off at the rear door.
haza|adv|home (homewards)||Ötkor megyek haza.|I go home at five.
kár|n|damage; pity||Kár, hogy nem jöhetsz.|It is a pity that you cannot come.
tör|v|to break (something)||Diót török a süteményhez.|I'm cracking walnuts for the cake.
máris|adv|right away; already||Máris indulok.|I am leaving right away.
gazdasági|adj|economic
felett|postp|above; over||A kanapé felett egy kép lóg.|A picture hangs above the sofa.
kártya|n|card||Fizethetek kártyával?|Can I pay by card?
felelősség|n|responsibility||Vállalom a felelősséget.|I take responsibility.
hangsúlyoz|v|to emphasise
sokkal|adv|much (with a comparative)
jaj|interj|oh dear; ouch||Jaj, de fáj!|Ouch, that hurts!
sajnos|adv|unfortunately||Sajnos nincs több jegy.|Unfortunately there are no more tickets.
főz|v|to cook||Vasárnap gulyást főzünk.|On Sunday we're cooking goulash.
nyílik|v|to open; to bloom||Az ablak az udvarra nyílik.|The window opens onto the yard.
ajánlat|n|offer||Elfogadom az ajánlatot.|I accept the offer.
származik|v|to come from; to be descended from||A családom Erdélyből származik.|My family comes from Transylvania.
megold|v|to solve||Megoldottuk a problémát.|We've solved the problem.
emlék|n|memory; souvenir||Szép emlékeim vannak a faluról.|I have fond memories of the village.
ezen|pron|on this
ismert|adj|well-known||Ismert író lakott itt.|A well-known writer lived here.
fickó|n|fellow; guy
mindegy|adj|all the same; making no difference||Nekem mindegy, hová megyünk.|It is all the same to me where we go.
doktor|n|doctor||Doktor úr, mikor mehetek haza?|Doctor, when can I go home?
megtörténik|v|to happen; to take place||Ez velem is megtörtént.|This has happened to me too.
dob|v|to throw||A fiú követ dobott a vízbe.|The boy threw a stone into the water.
értékel|v|to appreciate; to evaluate||Nagyra értékelem a türelmét.|I greatly appreciate your patience.
egészen|adv|quite; entirely; all the way||Menjen egészen a hídig!|Go all the way to the bridge.
kapu|n|gate; goal (in sport)||Zárd be a kaput!|Lock the gate!
javasol|v|to suggest; to propose||Azt javaslom, hogy menjünk gyalog.|I suggest that we walk.
többé|adv|any more (with a negative)||Többé nem dohányzom.|I will not smoke any more.
emlékeztet|v|to remind||Ez a dal a gyerekkoromra emlékeztet.|This song reminds me of my childhood.
biztonságos|adj|safe||Ez biztonságos környék.|This is a safe neighbourhood.
megérkezik|v|to arrive; to get there||Megérkeztünk Budapestre.|We've arrived in Budapest.
azon|pron|on that
téved|v|to be mistaken||Azt hiszem, Ön téved.|I think you are mistaken.
híres|adj|famous||Tokaj a boráról híres.|Tokaj is famous for its wine.
május|n|May||Május első vasárnapja anyák napja.|The first Sunday of May is Mother's Day.
beszélget|v|to chat; to have a conversation||Sokat beszélgetek a szomszédommal.|I chat with my neighbour a lot.
politika|n|politics; policy
jelez|v|to signal; to indicate||Kérem, jelezze, ha nem érti!|Please say so if you don't understand.
régen|adv|long ago; in the old days||Régen itt egy malom állt.|A mill stood here long ago.
autóbusz|n|bus
ám|conj|but; however
fáj|v|to hurt; to ache||Fáj a fejem.|I have a headache.
nyár|n|summer||Nyáron sokat úszunk.|We swim a lot in summer.
különben|conj|otherwise; by the way||Indulj, különben lekésed a buszt!|Get going, otherwise you will miss the bus!
rendőr|n|police officer||Megkérdeztem egy rendőrt.|I asked a police officer.
csökkent|v|to reduce
gondoskodik|v|to take care of; to provide for||Én gondoskodom a szüleimről.|I take care of my parents.
abban|pron|in that
épít|v|to build||Ezt a házat a nagyapám építette.|My grandfather built this house.
tél|n|winter||Télen befagy a tó.|The lake freezes over in winter.
vonat|n|train||Mikor indul a vonat Pécsre?|When does the train to Pécs leave?
kedd|n|Tuesday||Kedden fogorvoshoz megyek.|I am going to the dentist on Tuesday.
rögtön|adv|right away||Rögtön jövök.|I will be right back.
közép|n|middle||A tér közepén szobor áll.|A statue stands in the middle of the square.
győzelem|n|victory
nyugodt|adj|calm; quiet||Nyugodt környéken lakunk.|We live in a quiet neighbourhood.
polgármester|n|mayor||A polgármester köszöntötte az új állampolgárokat.|The mayor greeted the new citizens.
szerinte|pron|in his or her opinion
vezetés|n|driving; leadership
vág|v|to cut||Vágok egy szelet kenyeret.|I'll cut a slice of bread.
vacsora|n|dinner; supper||Ma én főzöm a vacsorát.|I am cooking dinner today.
szín|n|colour||A kék a kedvenc színem.|Blue is my favourite colour.
hó|n|snow||Leesett az első hó.|The first snow has fallen.
nővér|n|elder sister; nurse||A nővérem Bécsben dolgozik.|My elder sister works in Vienna.
projekt|n|project
technológia|n|technology
rendez|v|to organise; to arrange; to direct (a film)||Ki rendezte ezt a filmet?|Who directed this film?
fekszik|v|to lie; to be lying down||A macska az ágyon fekszik.|The cat is lying on the bed.
kiváló|adj|excellent||Kiváló bort termelnek itt.|They produce excellent wine here.
óriási|adj|enormous||Óriási tömeg volt a téren.|There was an enormous crowd in the square.
kevesebb|num|fewer; less
emiatt|adv|because of this||Emiatt ne aggódj!|Don't worry about this!
asztal|n|table||Terítsd meg az asztalt!|Lay the table!
kockázat|n|risk
rám|pron|onto me; at me
szempont|n|point of view; aspect
állandó|adj|permanent; constant||Van állandó munkahelye?|Do you have a permanent job?
szavazat|n|vote
egyesült|adj|united
hihetetlen|adj|unbelievable||Hihetetlen, milyen gyorsan nőnek a gyerekek.|It is unbelievable how fast children grow.
halló|interj|hello (on the phone)||Halló, ki beszél?|Hello, who is speaking?
mindkét|pron|both (before a noun)||Mindkét szülőm magyar.|Both my parents are Hungarian.
lehetetlen|adj|impossible||Itt lehetetlen parkolni.|It is impossible to park here.
küzd|v|to struggle; to fight||A szabadságért küzdöttek.|They fought for freedom.
szed|v|to pick; to take (medicine)||Almát szedünk a kertben.|We're picking apples in the garden.
haj|n|hair (of the head)||Levágattam a hajam.|I have had my hair cut.
megkérdez|v|to ask (a question); to enquire||Megkérdezem, mikor indul a busz.|I'll ask when the bus leaves.
repülő|n|aeroplane||Repülővel jöttünk.|We came by plane.
házasság|n|marriage||Mikor kötöttek házasságot?|When did you get married?
öröm|n|joy||Örömmel hallom.|I am delighted to hear it.
megcsinál|v|to do; to get done; to fix||Megcsináltad a házi feladatot?|Have you done the homework?
finom|adj|delicious; fine||Finom lett a pörkölt.|The stew has turned out delicious.
tapasztalat|n|experience (knowledge gained)||Van tapasztalata ezen a területen?|Do you have experience in this field?
lista|n|list||Írtam egy listát a bevásárláshoz.|I wrote a list for the shopping.
elvesz|v|to take away; to marry (a woman)||Ki vette el a tollamat?|Who took my pen?
részvény|n|share (in a company)
valamilyen|pron|some kind of||Van önnél valamilyen igazolvány?|Do you have some kind of ID on you?
állás|n|job; post; standing||Új állást kaptam.|I have got a new job.
azaz|conj|that is
nyugalom|n|calm; rest||Egy kis nyugalomra vágyom.|I long for a little peace and quiet.
túsz|n|hostage
meccs|n|match; game||Ki nyerte a meccset?|Who won the match?
vonatkozó|adj|relevant; relative (in grammar)
érzelem|n|emotion
baba|n|baby; doll||Elaludt a baba.|The baby has fallen asleep.
biztosan|adv|surely; for certain||Biztosan otthon felejtettem.|I must have left it at home.
vet|v|to sow; to cast
muszáj|adj|necessary; a must||Muszáj ma elmenned?|Must you leave today?
mér|v|to measure; to weigh||A nővér lázat mér.|The nurse is taking someone's temperature.
pénzügy|n|finance
labda|n|ball||Dobd ide a labdát!|Throw the ball here!
helyez|v|to place; to put
költség|n|cost; expense||Ki fizeti a költségeket?|Who pays the costs?
külön|adv|separately||Külön fizetünk.|We are paying separately.
halad|v|to advance; to make progress||Jól haladok a tanulással.|I'm making good progress with my studies.
múlva|postp|in (after a time)||Tíz perc múlva indulunk.|We leave in ten minutes.
június|n|June||Júniusban kezdődik a szünidő.|The school holidays begin in June.
polgár|n|citizen; burgher
elismer|v|to admit; to acknowledge||Elismerem, hogy tévedtem.|I admit that I was wrong.
mindez|pron|all this
helyett|postp|instead of||Hús helyett halat kérek.|I would like fish instead of meat.
autópálya|n|motorway||Dugó van az autópályán.|There is a traffic jam on the motorway.
természet|n|nature||Szeretek a természetben lenni.|I like being out in nature.
meleg|adj|warm; hot; gay (of a person)||Nincs meleg víz.|There is no hot water.
egyetért|v|to agree; to share an opinion||Egyetértek Önnel.|I agree with you.
franc|n|hell; damn (in curses: a francba)
kiállítás|n|exhibition; issuing (of a document)||Holnap nyílik a kiállítás.|The exhibition opens tomorrow.
köztársaság|n|republic||Magyarország államformája köztársaság.|Hungary's form of state is a republic.
január|n|January||Januárban sokat havazott.|It snowed a lot in January.
valójában|adv|in fact; actually||Valójában nem is nehéz.|Actually it is not hard at all.
kiad|v|to issue; to publish; to let (a flat); to spend (money)||Kiadjuk a lakásunkat.|We're letting our flat.
énekel|v|to sing||A gyerekek népdalokat énekelnek.|The children are singing folk songs.
közé|postp|to between; in among||Ülj a gyerekek közé!|Sit among the children!
bán|v|to regret; to mind||Nem bánom, ha várni kell.|I don't mind if we have to wait.
tűz|n|fire||Tüzet raktunk a kertben.|We made a fire in the garden.
többször|adv|several times||Többször is próbáltalak hívni.|I tried to call you several times.
veszélyes|adj|dangerous||Itt veszélyes úszni.|It is dangerous to swim here.
buli|n|party||Szombaton buli lesz nálunk.|There is a party at our place on Saturday.
lakos|n|inhabitant||Hány lakosa van a városnak?|How many inhabitants does the town have?
forma|n|form; shape
folyamatos|adj|continuous
barack|n|apricot; peach||A barackból lekvárt főzünk.|We make jam from the apricots.
orosz|adj|Russian||Orosz regényeket fordít.|She translates Russian novels.
vállal|v|to undertake; to take on||Vállalom ezt a feladatot.|I'll take on this task.
esetleg|adv|perhaps; by any chance||Van esetleg egy tolla?|Do you have a pen, by any chance?
előadás|n|performance; lecture||Hétkor kezdődik az előadás.|The performance starts at seven.
ismeretlen|adj|unknown||Ismeretlen számról hívtak.|I got a call from an unknown number.
kétszer|adv|twice||Kétszer is csengettem.|I rang the bell twice.
tánc|n|dance||A csárdás magyar tánc.|The csárdás is a Hungarian dance.
mű|n|work (of art or literature)
helló|interj|hello
kislány|n|little girl||Kislányuk született.|They have had a baby girl.
nagyobb|adj|bigger
alkotmány|n|constitution||Az alkotmány védi a jogainkat.|The constitution protects our rights.
szegény|adj|poor||Szegény családban nőtt fel.|She grew up in a poor family.
régóta|adv|for a long time (up to now)||Régóta vársz?|Have you been waiting long?
titkos|adj|secret||A szavazás titkos.|The ballot is secret.
tanár|n|teacher||A tanár lassan beszél.|The teacher speaks slowly.
szívesen|adv|gladly; you're welcome||Szívesen elkísérlek.|I will gladly go with you.
jelentkezik|v|to apply; to report (to someone); to get in touch||Jelentkeztem egy nyelvtanfolyamra.|I've applied for a language course.
viccel|v|to joke||Csak vicceltem.|I was only joking.
hatalom|n|power
értesít|v|to notify; to inform||Levélben értesítjük Önt.|We will notify you by letter.
számítógép|n|computer||Egész nap számítógép előtt ülök.|I sit at a computer all day.
tekintet|n|look; regard
bánt|v|to hurt; to upset||Ne bántsd a macskát!|Don't hurt the cat.
szent|adj|holy; saint||A Biblia a keresztények szent könyve.|The Bible is the holy book of Christians.
tartomány|n|province; range
átvesz|v|to take over; to collect; to receive||Mikor vehetem át az útlevelemet?|When can I collect my passport?
bal|adj|left||Fáj a bal lábam.|My left leg hurts.
ital|n|drink||Milyen italt hozhatok?|What drink can I bring you?
szerda|n|Wednesday||Szerdáig várok.|I will wait until Wednesday.
megígér|v|to promise (a particular thing)||Megígérte, hogy felhív.|She promised to phone me.
valódi|adj|real; genuine||Ez valódi bőr?|Is this real leather?
közlekedés|n|transport; traffic
érte|pron|for him, her or it||Mennyit fizettél érte?|How much did you pay for it?
ajándék|n|present; gift||Ajándékot keresek anyámnak.|I am looking for a present for my mother.
cikk|n|article||Olvastam erről egy cikket.|I read an article about this.
jegy|n|ticket; mark (at school)||Hol lehet jegyet venni?|Where can I buy a ticket?
forrás|n|source; spring
idős|adj|elderly; old||Idős szüleimről gondoskodom.|I look after my elderly parents.
gazdag|adj|rich||A nagybátyám gazdag ember.|My uncle is a rich man.
intéz|v|to arrange; to see to||Ezt az ügyet én intézem.|I'm dealing with this matter.
tulajdonos|n|owner||Ki a ház tulajdonosa?|Who is the owner of the house?
ejt|v|to pronounce; to drop||Hogyan ejtik ezt a nevet?|How is this name pronounced?
beszéd|n|speech||Rövid beszédet tartott.|He gave a short speech.
álló|adj|standing; stationary
üdvözöl|v|to greet; to welcome||Üdvözlöm a szüleidet.|Give my regards to your parents.
évente|adv|yearly; every year; per year||Évente egyszer hazautazunk.|We travel home once a year.
jelenség|n|phenomenon
megismer|v|to get to know; to recognise||Az egyetemen ismertem meg a férjemet.|I met my husband at university.
levegő|n|air||Menjünk ki a friss levegőre!|Let's go out into the fresh air!
étel|n|food; dish||Szeretem a magyar ételeket.|I like Hungarian dishes.
ötven|num|fifty||Ötven vendéget hívtunk meg.|We invited fifty guests.
távol|adv|far away; absent||Távol élek a családomtól.|I live far from my family.
munkatárs|n|colleague
rendel|v|to order||Rendeljünk egy pizzát!|Let's order a pizza.
kelet|n|east||A nap keleten kel fel.|The sun rises in the east.
nemrég|adv|recently; not long ago||Nemrég házasodtunk össze.|We got married recently.
szakértő|n|expert
messze|adv|far||Nincs messze a szálloda.|The hotel is not far.
társ|n|companion; partner||A kutya hűséges társ.|A dog is a loyal companion.
hány|pron|how many||Hány testvéred van?|How many brothers and sisters do you have?
repülőgép|n|aeroplane
csend|n|silence||Csendet kérek!|Silence, please!
április|n|April||Áprilisban születtem.|I was born in April.
múlt|n|the past||Sokat mesélt a család múltjáról.|He talked a lot about the family's past.
kulcs|n|key||Otthon hagytam a kulcsot.|I left the key at home.
sokszor|adv|many times; often||Sokszor jártam már Budapesten.|I have been to Budapest many times.
ketten|num|two (people); the two of us, you or them
zavar|v|to disturb; to bother||Nem zavarok?|Am I disturbing you?
semmilyen|pron|no kind of; no … at all
minisztérium|n|ministry
megáll|v|to stop; to come to a halt||Megáll itt a busz?|Does the bus stop here?
tudat|n|consciousness
kék|adj|blue||Kék az ég.|The sky is blue.
valahogy|adv|somehow||Valahogy megoldjuk.|We will sort it out somehow.
önök|pron|you (several people, formal)||Önök honnan jöttek?|Where have you come from?
liter|n|litre||Hozz egy liter tejet!|Bring a litre of milk!
irányít|v|to direct; to control; to steer||Egy rendőr irányítja a forgalmat.|A police officer is directing the traffic.
élvez|v|to enjoy||Nagyon élveztem az előadást.|I really enjoyed the performance.
népszerű|adj|popular||A vízilabda népszerű sport.|Water polo is a popular sport.
sír|n|grave||Virágot vittünk a nagyapám sírjára.|We took flowers to my grandfather's grave.
megad|v|to give (details); to grant||Kérem, adja meg a telefonszámát!|Please give your phone number.
valahol|adv|somewhere||Valahol elhagytam a sálamat.|I have lost my scarf somewhere.
bocsánat|interj|sorry; excuse me||Bocsánat, nem akartam.|Sorry, I did not mean to.
kösz|interj|[informal] thanks
gáz|n|gas||Gázzal fűtünk.|We heat with gas.
alkot|v|to create; to form||Alkosson mondatot ezzel a szóval!|Make a sentence with this word.
vél|v|to think; to suppose
szálloda|n|hotel||Melyik szállodában szálltatok meg?|Which hotel did you stay in?
sorozat|n|series||Magyar sorozatokat nézek.|I watch Hungarian series.
akció|n|special offer; action||Ezen a héten akció van a boltban.|There is a special offer in the shop this week.
irodalom|n|literature||Irodalmat tanít.|She teaches literature.
kedvenc|adj|favourite||Mi a kedvenc ételed?|What is your favourite food?
esküszik|v|to swear; to take an oath||Esküszöm, hogy igazat mondok.|I swear I'm telling the truth.
egyelőre|adv|for the time being||Egyelőre a szüleimnél lakom.|For the time being I live with my parents.
kar|n|arm; faculty; choir||Eltört a karja.|His arm is broken.
szomorú|adj|sad||Miért vagy szomorú?|Why are you sad?
egészség|n|health||Az egészség a legfontosabb.|Health is the most important thing.
esküvő|n|wedding||Júniusban lesz az esküvőnk.|Our wedding will be in June.
szörnyű|adj|terrible||Szörnyű volt a forgalom.|The traffic was terrible.
színház|n|theatre||Ma este színházba megyünk.|We are going to the theatre tonight.
alap|n|base; basis; fund
költözik|v|to move house||Tavaly Győrbe költöztünk.|We moved to Győr last year.
komolyan|adv|seriously
veszteség|n|loss
ablak|n|window||Kinyithatom az ablakot?|May I open the window?
hotel|n|hotel
mosolyog|v|to smile||A fényképen mindenki mosolyog.|Everyone in the photograph is smiling.
hozzátesz|v|to add (a remark)
különbség|n|difference||Mi a különbség a kettő között?|What is the difference between the two?
vád|n|accusation; charge
vendég|n|guest||Este vendégeket várunk.|We are expecting guests this evening.
elhisz|v|to believe (what is said)||Ezt nem hiszem el!|I don't believe this!
egymás|pron|each other||Régóta ismerjük egymást.|We have known each other for a long time.
húsz|num|twenty||Húsz éve vagyunk házasok.|We have been married for twenty years.
javít|v|to repair; to correct||A bátyám autókat javít.|My elder brother repairs cars.
könnyen|adv|easily||Könnyen megtalálod a házat.|You will find the house easily.
sör|n|beer||Egy korsó sört kérek.|A large glass of beer, please.
távoli|adj|distant||Ő egy távoli rokonom.|He is a distant relative of mine.
enyém|pron|mine||Ez a bőrönd az enyém.|This suitcase is mine.
tárgyal|v|to negotiate; to discuss||A főnök egy ügyféllel tárgyal.|The boss is in talks with a client.
szigorú|adj|strict||Szigorú tanárunk volt.|We had a strict teacher.
arany|n|gold||Ez a lánc aranyból van.|This chain is made of gold.
politikai|adj|political
kísérlet|n|experiment; attempt
bent|adv|inside||Bent várunk.|We will wait inside.
győz|v|to win; to be victorious||A jobb csapat győzött.|The better team won.
érdek|n|interest (what benefits someone)
forint|n|forint (Hungary's currency)||Forintban vagy euróban fizet?|Are you paying in forints or euros?
haragszik|v|to be angry||Ne haragudj rám!|Don't be angry with me.
bocs|interj|[informal] sorry
szomszéd|n|neighbour||A szomszéd locsolja a virágainkat.|The neighbour waters our flowers.
elintéz|v|to get done; to take care of||Mindent elintéztem a hivatalban.|I got everything done at the office.
szünet|n|break; pause||Tíz perc szünet következik.|There will now be a ten-minute break.
rendes|adj|decent; tidy; regular||A főnököm rendes ember.|My boss is a decent man.
üres|adj|empty||Üres a poharad.|Your glass is empty.
ahhoz|pron|to that; for that
érted|pron|[informal] for you
zseb|n|pocket||A zsebemben van a telefon.|The phone is in my pocket.
interjú|n|interview||Az interjú húsz percig tartott.|The interview lasted twenty minutes.
beszélgetés|n|conversation||Köszönöm a beszélgetést.|Thank you for the conversation.
utoljára|adv|last; for the last time||Mikor láttad utoljára?|When did you last see him?
tekint|v|to regard; to look
tartalmaz|v|to contain||Az ár a reggelit is tartalmazza.|The price includes breakfast too.
megvéd|v|to defend; to protect (successfully)||A katonák megvédték a várat.|The soldiers defended the castle.
fizetés|n|salary; payment||Holnap kapok fizetést.|I get my salary tomorrow.
ellenőrzés|n|check; inspection
révén|postp|through; thanks to
sarok|n|corner; heel||A sarkon van egy pékség.|There is a bakery on the corner.
július|n|July||Júliusban a Balatonnál nyaralunk.|In July we go on holiday at Lake Balaton.
mellé|postp|to next to||Ülj az ablak mellé!|Sit next to the window!
kérés|n|request||Lenne egy kérésem.|I have a request.
összesen|adv|altogether; in total||Mennyi lesz összesen?|How much will that be altogether?
bezár|v|to lock up; to close (down)||Bezártad az ajtót?|Did you lock the door?
szöveg|n|text; lyrics||Olvassa fel a szöveget!|Read the text aloud.
indulás|n|departure||Indulás előtt hívj fel!|Call me before you leave!
lassan|adv|slowly; soon||Lassan vezess!|Drive slowly!
esetén|postp|in case of||Tűz esetén ne használja a liftet!|In case of fire do not use the lift.
ellenség|n|enemy||Nincsenek ellenségeim.|I have no enemies.
tábor|n|camp||A gyerekek táborba mennek nyáron.|The children are going to camp in the summer.
elvégez|v|to complete (a task or school)||Elvégeztem egy tanfolyamot.|I completed a course.
kultúra|n|culture||Közel áll hozzám a magyar kultúra.|Hungarian culture is close to my heart.
adott|adj|given
mos|v|to wash||Evés előtt kezet mosunk.|We wash our hands before eating.
tanít|v|to teach||Az édesanyám történelmet tanít.|My mother teaches history.
eléggé|adv|quite; sufficiently||Eléggé elfáradtam.|I have got quite tired.
gyakorol|v|to practise||Sokat gyakorlom a kiejtést.|I practise pronunciation a lot.
bizony|part|certainly; indeed||Bizony, ez nem könnyű.|Indeed, this is not easy.
jegyez|v|to note; to record
tavaly|adv|last year||Tavaly Erdélyben nyaraltunk.|Last year we spent our holiday in Transylvania.
hamis|adj|false; fake||Ez a bankjegy hamis.|This banknote is fake.
hatékony|adj|efficient; effective
többség|n|majority
rendelkezés|n|provision; disposal
nyomás|n|pressure
kampány|n|campaign
érint|v|to touch; to affect
süt|v|to bake; to fry; to shine (of the sun)||A nagymamám almás pitét süt.|My grandmother is baking an apple pie.
március|n|March||Március tizenötödike nemzeti ünnep.|The fifteenth of March is a national holiday.
korábbi|adj|earlier; previous
nyilvános|adj|public
kel|v|to rise; to get up||Hétköznap hatkor kelek.|On weekdays I get up at six.
agy|n|brain
nyugat|n|west||Nyugatról fúj a szél.|The wind is blowing from the west.
visszamegy|v|to go back||Visszamegyek az esernyőmért.|I'm going back for my umbrella.
onnan|adv|from there||Onnan már látszik a tó.|From there you can already see the lake.
mennyire|adv|how much; to what extent||Mennyire fáj?|How much does it hurt?
dél|n|noon; south||Délben ebédelünk.|We have lunch at noon.
befejez|v|to finish; to complete||Tavaly fejeztem be az egyetemet.|I finished university last year.
megtart|v|to keep; to hold (an event)||Megtarthatom a másolatot?|May I keep the copy?
dehogy|interj|of course not; not at all||Dehogy haragszom!|Of course I am not angry!
ragaszkodik|v|to insist; to be attached to||Ragaszkodom a régi szokásokhoz.|I'm attached to the old customs.
belép|v|to enter; to join||A tanár belépett a terembe.|The teacher entered the room.
hülye|adj|[informal] stupid; [informal] idiotic (rude)
könyvtár|n|library||A könyvtárban tanulok.|I study in the library.
modell|n|model
ahogyan|adv|as; the way that
időszak|n|period
letartóztat|v|to arrest
szemben|postp|opposite; as against (with -val/-vel)||A templommal szemben lakom.|I live opposite the church.
kifizet|v|to pay (in full)||Kifizettem a számlát.|I've paid the bill.
elsősorban|adv|primarily
szállás|n|accommodation||Olcsó szállást keresünk.|We are looking for cheap accommodation.
kilométer|n|kilometre||Tíz kilométert gyalogoltunk.|We walked ten kilometres.
élő|adj|living; live
követel|v|to demand
ritka|adj|rare; sparse||Ritka vezetékneve van.|He has a rare surname.
hamar|adv|soon; quickly||Hamar besötétedett.|It got dark quickly.
kitalál|v|to guess; to make up; to invent||Találd ki, hány éves vagyok!|Guess how old I am.
csupán|part|merely; only
kezelés|n|treatment; handling
egyiptomi|adj|Egyptian
ünnepel|v|to celebrate||Ma a születésnapomat ünnepeljük.|Today we're celebrating my birthday.
tele|adv|full||Tele van a hűtő.|The fridge is full.
táv|n|distance
aláír|v|to sign||Aláírtam a kérelmet.|I've signed the application.
méter|n|metre||Száz méterre van innen.|It is a hundred metres from here.
magyarázat|n|explanation||Világos volt a magyarázat.|The explanation was clear.
átad|v|to hand over; to pass on||Átadom az üzenetet.|I'll pass on the message.
szórakozik|v|to have fun||Jól szórakoztunk a koncerten.|We had fun at the concert.
beteg|n|patient; sick person||Az orvos megvizsgálja a beteget.|The doctor examines the patient.
lehető|adj|possible (a lehető legjobb: the best possible)
spanyol|adj|Spanish
bejön|v|to come in||Jöjjön be, kérem!|Come in, please.
felkészül|v|to prepare (for something)||Jól felkészültem az interjúra.|I prepared well for the interview.
telefonál|v|to make a phone call||Telefonálnom kell az orvosnak.|I have to phone the doctor.
legtöbb|num|most
hasznos|adj|useful||Köszönöm a hasznos tanácsot.|Thank you for the useful advice.
folyó|n|river||Átúsztuk a folyót.|We swam across the river.
születésnap|n|birthday||Mikor van a születésnapod?|When is your birthday?
`;
