export default `
veréb|n|sparrow
lord|n|lord (the British title)
gyalogol|v|to walk; to go on foot||Egy órát gyalogoltunk.|We walked for an hour.
apai|adj|paternal||Az apai nagyapám Kassán született.|My paternal grandfather was born in Košice.
teniszezik|v|to play tennis||Kedden a kollégámmal teniszezem.|On Tuesday I play tennis with my colleague.
tudás|n|knowledge
sakkozik|v|to play chess||Apámtól tanultam sakkozni.|I learnt to play chess from my father.
önkéntes|n|volunteer
marha|n|cattle; beef; [informal] idiot
megválaszol|v|to answer (a question)||Minden kérdést megválaszoltam.|I answered every question.
minőségi|adj|high-quality
űrlap|n|form (to fill in)||Az űrlap letölthető a honlapról.|The form can be downloaded from the website.
pörkölt|n|meat stew with paprika||Nokedlivel kérem a pörköltet.|I would like the stew with dumplings.
magyarul|adv|in Hungarian||Hogy mondják ezt magyarul?|How do you say this in Hungarian?
berendezés|n|furnishings; equipment
nagykorú|adj|of age; adult||A lányom már nagykorú.|My daughter is already of age.
szárazföld|n|dry land; mainland
összejön|v|to get together; to work out
hibás|adj|faulty; at fault
lepke|n|butterfly; moth
kifogás|n|excuse; objection
gyanús|adj|suspicious
tornázik|v|to do exercises||Reggel tíz percet tornázom.|I exercise for ten minutes in the morning.
efféle|pron|of this sort
úgysem|adv|not … anyway
legkésőbb|adv|at the latest||Legkésőbb hétfőn válaszolok.|I will reply on Monday at the latest.
elfogadott|adj|accepted
szembe|adv|face to face; towards
nátha|n|cold (the illness)
település|n|settlement; town or village||Kis településen élünk.|We live in a small settlement.
internetezik|v|to use the internet||A könyvtárban ingyen lehet internetezni.|You can use the internet for free in the library.
elolt|v|to put out (a fire or light)||A tűzoltók eloltották a tüzet.|The firefighters put out the fire.
körte|n|pear||Ez a körte még kemény.|This pear is still hard.
levelezik|v|to correspond; to exchange letters||Magyarul levelezünk a rokonainkkal.|We correspond with our relatives in Hungarian.
magasság|n|height
szilva|n|plum||Idén sok szilva termett.|There was a big crop of plums this year.
megszólal|v|to start to speak; to ring out
ügyintéző|n|clerk; case officer||Az ügyintéző mindent elmagyarázott.|The clerk explained everything.
konzulátus|n|consulate||Kedden megyek a konzulátusra.|I am going to the consulate on Tuesday.
hazautazik|v|to travel home||Karácsonyra hazautazom.|I'm travelling home for Christmas.
férjezett|adj|married (of a woman)||Ön férjezett vagy hajadon?|Are you married or single?
programozó|n|programmer
vérzik|v|to bleed
nyilvántartás|n|register; records
zsákutca|n|dead end
nej|n|wife (formal, as in nejem: my wife)
rang|n|rank
tényleges|adj|actual
fényes|adj|bright; shiny
keksz|n|biscuit
kivételes|adj|exceptional
szótár|n|dictionary||Megnézem a szótárban.|I will look it up in the dictionary.
bankkártya|n|bank card
nagyszülő|n|grandparent||A nyarat a nagyszüleimnél töltöttem.|I spent the summer at my grandparents'.
kincs|n|treasure
ahova|adv|to where (relative)
döntő|n|final (in sport)
folyékonyan|adv|fluently||Anyám folyékonyan beszél magyarul.|My mother speaks Hungarian fluently.
utáni|adj|after
kiszolgál|v|to serve (a customer)||Az eladó gyorsan kiszolgált minket.|The assistant served us quickly.
sehová|adv|to nowhere
hozzátartozó|n|relative; next of kin||Ki a legközelebbi hozzátartozója?|Who is your next of kin?
tehetséges|adj|talented
kisbaba|n|baby
sorrend|n|order; sequence
befordul|v|to turn into (a street)||Az autó befordult az utcánkba.|The car turned into our street.
bűntudat|n|guilt
forgalmi|adj|traffic
terjeszt|v|to spread (something); to distribute
amellett|adv|besides that
megszámol|v|to count (up)||Megszámoltam a pénzt.|I counted the money.
retek|n|radish
forog|v|to turn; to spin
alany|n|subject (in grammar)
pokoli|adj|hellish
nemi|adj|sexual; of gender
bál|n|ball (a dance)
meggyilkol|v|to murder
behatol|v|to penetrate; to intrude
fordulat|n|turn; turning point
szökik|v|to escape; to leap
csekk|n|payment slip; cheque
körzet|n|district; zone
felmerül|v|to arise; to come up
vagyon|n|wealth; fortune
fárad|v|to tire; to take the trouble
megúszik|v|to get away with; to escape
akárki|pron|anyone; whoever
huszonegy|num|twenty-one
tudomány|n|science
elég|v|to burn up; to be consumed by fire
megfigyel|v|to observe
csupa|adv|all; nothing but
szemétláda|n|rubbish bin; [informal] scumbag
becsomagol|v|to wrap up; to pack||Becsomagolná az ajándékot?|Would you wrap the present?
huszadik|num|twentieth
elfogadhatatlan|adj|unacceptable
negyed|num|quarter||Negyed nyolc van.|It is a quarter past seven.
felkapcsol|v|to switch on (a light)||Kapcsold fel a villanyt!|Switch on the light.
tőlük|pron|from them
laza|adj|loose; relaxed
kamion|n|articulated lorry
humor|n|humour
vegyi|adj|chemical
zaklat|v|to harass; to pester
bánik|v|to treat; to handle
ideér|v|to get here
cselekszik|v|to act; to take action
cselekedik|v|to act; to take action
személyzet|n|staff
süti|n|cake; [informal] biscuit
kinyomtat|v|to print out||Kinyomtattam a jegyet.|I've printed out the ticket.
képregény|n|comic
megvitat|v|to debate; to talk over
versenyző|n|competitor
sért|v|to offend; to violate
legenda|n|legend
opera|n|opera
ámen|interj|amen
szén|n|coal; carbon
elvisel|v|to endure; to put up with
rakéta|n|rocket
szerkesztő|n|editor
egyenruha|n|uniform
varázslat|n|magic; spell
megmarad|v|to remain; to be left over
működő|adj|working; functioning
néhányszor|adv|a few times
odalent|adv|down there
nyilvánít|v|to declare; to express
lelki|adj|spiritual; emotional
megoldódik|v|to be solved
megemlékezik|v|to commemorate||Októberben megemlékezünk a forradalomról.|In October we commemorate the revolution.
űr|n|outer space; void
rettenetes|adj|dreadful
szárny|n|wing
úriember|n|gentleman
végrehajt|v|to carry out; to implement
befelé|adv|inwards
un|v|to be tired of; to be bored with
zseniális|adj|brilliant
fizika|n|physics
jövőbeli|adj|future
kém|n|spy
statisztika|n|statistics
máshogy|adv|differently
némelyik|pron|some (of them)
demokrácia|n|democracy
félretesz|v|to put aside; to save up
merészel|v|to dare; to have the nerve
életkor|n|age
hízik|v|to put on weight||Télen mindig hízom egy kicsit.|I always put on a little weight in winter.
felsorol|v|to list; to enumerate||Sorolja fel a nemzeti ünnepeket!|List the national holidays.
összead|v|to add up||Add össze a két számot!|Add up the two numbers.
hozzáad|v|to add||Adj hozzá egy kis sót!|Add a little salt.
meghosszabbít|v|to extend; to renew||Szeretném meghosszabbítani az engedélyemet.|I'd like to extend my permit.
ingázik|v|to commute||Vác és Budapest között ingázom.|I commute between Vác and Budapest.
beiratkozik|v|to enrol||Beiratkoztam a könyvtárba.|I've joined the library.
dédanya|n|great-grandmother||A dédanyámat Erzsébetnek hívták.|My great-grandmother was called Erzsébet.
dédapa|n|great-grandfather||A dédapám 1910-ben vándorolt ki.|My great-grandfather emigrated in 1910.
dédszülő|n|great-grandparent||A dédszüleim Nagyváradon éltek.|My great-grandparents lived in Oradea.
e-mail|n|email||Küldök egy e-mailt.|I will send an email.
gulyás|n|goulash (a soup); herdsman||Bográcsban főzzük a gulyást.|We cook the goulash in a cauldron.
kiejtés|n|pronunciation||Szép a kiejtésed.|Your pronunciation is good.
névnap|n|name day||Boldog névnapot kívánok!|I wish you a happy name day!
pálinka|n|fruit brandy||A nagyapám szilvából főz pálinkát.|My grandfather makes brandy from plums.
szlovák|adj|Slovak||A falu a szlovák határnál van.|The village is at the Slovak border.
tejföl|n|sour cream||Tejfölt teszek a levesbe.|I put sour cream in the soup.
uszoda|n|swimming pool||Hetente járok uszodába.|I go to the swimming pool every week.
vágány|n|track; platform||A vonat az ötödik vágányra érkezik.|The train is arriving at platform five.
adatlap|n|data sheet; form||Az adatlapot magyarul kell kitölteni.|The form must be completed in Hungarian.
alaptörvény|n|Fundamental Law (Hungary's constitution)||Az Alaptörvény 2012-ben lépett hatályba.|The Fundamental Law came into force in 2012.
államalapítás|n|founding of the state||Augusztusban az államalapítást ünnepeljük.|In August we celebrate the founding of the state.
anyakönyvi kivonat|nphr|certificate of birth, marriage or death||Csatoltam a fiam anyakönyvi kivonatát.|I have attached my son's birth certificate.
anyakönyvvezető|n|registrar||Az anyakönyvvezető átvette az iratokat.|The registrar took the documents.
anyanyelv|n|mother tongue||Apámnak a magyar az anyanyelve.|Hungarian is my father's mother tongue.
Balaton|n|Lake Balaton||A Balaton az ország legnagyobb tava.|Lake Balaton is the country's largest lake.
Budapest|n|Budapest||A húgom Budapesten tanul.|My younger sister studies in Budapest.
címer|n|coat of arms||A címer tetején a Szent Korona látható.|The Holy Crown can be seen on top of the coat of arms.
családfa|n|family tree||Lerajzoltam a családfánkat.|I have drawn our family tree.
családi állapot|nphr|marital status||Mi a családi állapota?|What is your marital status?
Duna|n|the Danube||A Duna átfolyik Budapesten.|The Danube flows through Budapest.
egyszerűsített honosítás|nphr|simplified naturalisation||Az egyszerűsített honosításhoz tudni kell magyarul.|For simplified naturalisation you must know Hungarian.
élettárs|n|cohabiting partner||Az élettársammal lakom.|I live with my partner.
Erdély|n|Transylvania||A nagyanyám Erdélyben született.|My grandmother was born in Transylvania.
erkölcsi bizonyítvány|nphr|certificate of good conduct||A munkához erkölcsi bizonyítvány kell.|The job requires a certificate of good conduct.
eskütétel|n|taking of the oath; oath ceremony||Az eskütétel májusban lesz.|The oath ceremony will be in May.
Európai Unió|nphr|European Union||Magyarország 2004 óta az Európai Unió tagja.|Hungary has been a member of the European Union since 2004.
felmenő|n|ancestor; ascendant||Vannak magyar felmenői?|Do you have Hungarian ancestors?
Felvidék|n|former Upper Hungary (today's Slovakia)||Rokonaink élnek a Felvidéken.|We have relatives living in former Upper Hungary.
fénymásolat|n|photocopy||Elég egy fénymásolat?|Is a photocopy enough?
házassági anyakönyvi kivonat|nphr|marriage certificate||Kérem a házassági anyakönyvi kivonatot is.|I need the marriage certificate too, please.
hiánypótlás|n|supplying of missing documents||Harminc napot kaptam a hiánypótlásra.|I was given thirty days to supply the missing documents.
honfoglalás|n|the Hungarian conquest of the Carpathian Basin||A honfoglalást Árpád vezette.|The Hungarian conquest was led by Árpád.
honosítás|n|naturalisation||Honosítás útján lettem magyar állampolgár.|I became a Hungarian citizen by naturalisation.
honosítási okirat|nphr|certificate of naturalisation||Az eskü után átvettem a honosítási okiratot.|After the oath I received the certificate of naturalisation.
igazolványkép|n|passport photo||Hol lehet igazolványképet csináltatni?|Where can I have a passport photo taken?
illeték|n|official fee; duty||Kell illetéket fizetni?|Is there a fee to pay?
irányítószám|n|postcode||Mi a város irányítószáma?|What is the town's postcode?
Kárpátalja|n|Transcarpathia (in Ukraine)||A családom Kárpátaljáról származik.|My family comes from Transcarpathia.
kérelmező|n|applicant||A kérelmezőnek személyesen kell megjelennie.|The applicant must appear in person.
keresztlevél|n|certificate of baptism||Megtaláltuk a dédanyám keresztlevelét.|We found my great-grandmother's certificate of baptism.
kettős állampolgárság|nphr|dual citizenship||Magyarország megengedi a kettős állampolgárságot.|Hungary allows dual citizenship.
kokárda|n|rosette; cockade||Március tizenötödikén kokárdát viselünk.|We wear a rosette on the fifteenth of March.
kormányablak|n|government service centre||A kormányablakban igényeltem útlevelet.|I applied for a passport at the government service centre.
közjegyző|n|notary public||A közjegyző hitelesítette az aláírást.|The notary certified the signature.
köztársasági elnök|nphr|President of the Republic||A honosításról a köztársasági elnök dönt.|The President of the Republic decides on naturalisation.
lakcímkártya|n|address card||A lakcímkártyát postán küldik.|They send the address card by post.
Magyarország|n|Hungary||Nyáron Magyarországra utazunk.|We are travelling to Hungary in the summer.
meghatalmazás|n|authorisation; power of attorney||Meghatalmazást adtam az ügyvédemnek.|I gave my lawyer power of attorney.
melléklet|n|attachment; enclosure||A fordítást mellékletként küldöm.|I am sending the translation as an attachment.
névmódosítás|n|amendment of one's name||Kér névmódosítást is?|Are you also asking to have your name amended?
nyelvtudás|n|knowledge of a language||Fejleszteni szeretném a nyelvtudásomat.|I would like to improve my language skills.
okirat|n|official document; deed||Az eredeti okiratot is hozza magával!|Bring the original document with you too.
önéletrajz|n|CV; account of one's life||Kézzel írtam az önéletrajzomat.|I wrote my CV by hand.
szabadságharc|n|war of independence||A szabadságharc 1849-ben ért véget.|The war of independence ended in 1849.
személyi igazolvány|nphr|identity card||Elvesztettem a személyi igazolványomat.|I have lost my identity card.
születési anyakönyvi kivonat|nphr|birth certificate||Megvan a nagyapám születési anyakönyvi kivonata.|I have my grandfather's birth certificate.
születési hely|nphr|place of birth||A születési helyem Kolozsvár.|My place of birth is Cluj.
születési idő|nphr|date of birth||Kérem a születési idejét.|Your date of birth, please.
születési név|nphr|name at birth; maiden name||Mi az édesanyja születési neve?|What is your mother's maiden name?
tartózkodási engedély|nphr|residence permit||Meghosszabbították a tartózkodási engedélyemet.|They have extended my residence permit.
Tisza|n|the Tisza (river)||Szeged a Tisza partján fekszik.|Szeged lies on the bank of the Tisza.
utónév|n|given name (official term)||Két utónevem van.|I have two given names.
Vajdaság|n|Vojvodina (in Serbia)||Szabadka a Vajdaságban van.|Subotica is in Vojvodina.
vármegye|n|county (the official term since 2023)||Magyarországon tizenkilenc vármegye van.|There are nineteen counties in Hungary.
visszahonosítás|n|renaturalisation; restoration of citizenship||A volt állampolgárok visszahonosítást kérhetnek.|Former citizens may apply for renaturalisation.
anyai ágon|phr|on the mother's side
anyja neve|nphr|mother's maiden name (on forms)
apai ágon|phr|on the father's side
attól függ|phr|it depends
boldog karácsonyt|phr|merry Christmas
boldog születésnapot|phr|happy birthday
boldog új évet|phr|happy New Year
családi név|nphr|surname; family name
egy kicsit|phr|a little
egyre inkább|phr|more and more
fazék|n|cooking pot
fésű|n|comb
halotti anyakönyvi kivonat|nphr|death certificate
határon túli|phr|from beyond the border (of Hungarians in neighbouring countries)
házszám|n|house number
hiteles fordítás|nphr|certified translation
hogy vagy|phr|[informal] how are you?
Isten éltessen|phr|many happy returns
Isten hozott|phr|welcome (to one person, informal)
Isten hozta|phr|welcome (to one person, formal)
kefe|n|brush
kerékpár|n|bicycle
kettős kereszt|nphr|double cross (in the coat of arms)
kezét csókolom|phr|hello (a man's polite greeting to a woman)
kifli|n|crescent roll
koszorú|n|wreath
legyen szíves|phr|[formal] please
légy szíves|phr|[informal] please
ma este|phr|tonight
mák|n|poppy seed
málna|n|raspberry
már nem|phr|no longer
még egyszer|phr|once more
még mindig|phr|still
még nem|phr|not yet
meggy|n|sour cherry
minden bizonnyal|phr|in all likelihood
minden jót|phr|all the best
mi újság|phr|what's new?
nem baj|phr|never mind; it doesn't matter
nem is|phr|not even; not at all
nem számít|phr|it doesn't matter
nemzeti ünnep|nphr|national holiday
nincs mit|phr|you're welcome; not at all
oklevél|n|diploma; charter
őszibarack|n|peach
ponty|n|carp
pünkösd|n|Whitsun; Pentecost
radír|n|rubber; eraser
sárgabarack|n|apricot
sárgarépa|n|carrot
semmi baj|phr|no problem; never mind
sok sikert|phr|good luck; I wish you success
sok szerencsét|phr|good luck
Szent Korona|nphr|the Holy Crown of Hungary
többek között|phr|among other things
túl sok|phr|too much; too many
ükszülő|n|great-great-grandparent
zsemle|n|bread roll
kérdéses|adj|in question; doubtful
városháza|n|town hall
pompás|adj|splendid
leány|n|girl; [formal] daughter
egyesít|v|to unite; to merge
nyertes|n|winner
visszafizet|v|to pay back
vadász|n|hunter
vonzódik|v|to be attracted
ravasz|adj|cunning
sugall|v|to suggest; to imply
üdvözlet|n|greeting
csalódás|n|disappointment
legjobban|adv|best; most
elront|v|to spoil; to get wrong
farm|n|farm
rab|n|prisoner
blokk|n|till receipt; block
főszereplő|n|main character
tavalyi|adj|last year's
pia|n|booze (slang)
törzs|n|trunk; tribe
medence|n|pool; basin
fegyveres|adj|armed
végzet|n|fate; doom
landol|v|to land
alkalmatlan|adj|unsuitable; inconvenient
szórakoztató|adj|entertaining
önbizalom|n|self-confidence
ráadás|n|encore; extra
tényező|n|factor
kialakul|v|to take shape; to develop
elveszett|adj|lost
mindaddig|adv|until then; for as long (as)
józan|adj|sober; sensible
mindenütt|adv|everywhere
szakszervezet|n|trade union
sárkány|n|dragon; kite
galéria|n|gallery
készlet|n|set; stock
folytatás|n|continuation
raj|n|swarm; squad
felszerelés|n|equipment
bebizonyít|v|to prove (conclusively)
rendezvény|n|event
állítólagos|adj|alleged
együttes|n|band; ensemble
katasztrófa|n|disaster
küszöb|n|threshold
ezüst|n|silver
itteni|adj|of this place; local
önző|adj|selfish
előtér|n|foreground; lobby
félelmetes|adj|frightening; formidable
valahová|adv|to somewhere
lemarad|v|to fall behind; to miss
párhuzamos|adj|parallel
idősebb|adj|older
gyűjtemény|n|collection
vonzó|adj|attractive
hallgató|n|university student; listener
császár|n|emperor
cipel|v|to lug; to carry
automatikus|adj|automatic
kívánság|n|wish
pezsgő|n|sparkling wine
példakép|n|role model
indián|n|Native American
bő|adj|loose; abundant
napközben|adv|during the day
bukkan|v|to come across; to emerge
hazavisz|v|to take home
felül|adv|on top
ár#flood|n|flood; current (of a river)|B2|Az ár elvitte a hidat.|The flood swept away the bridge.
nappal|n|daytime; day (not night)|A2|Nyáron hosszabbak a nappalok.|The days are longer in summer.
hegy#tip|n|tip; point (of a pencil or knife)|B2|Kitört a ceruzám hegye.|The tip of my pencil has broken off.
paradicsom#paradise|n|paradise|B2|Ez a sziget maga a paradicsom.|This island is paradise itself.
`;
