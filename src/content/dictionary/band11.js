export default `
legénység|n|crew|B2|A hajó legénysége tíz főből áll.|The ship's crew consists of ten people.
készítő|n|maker; creator|B2|A film készítői díjat kaptak.|The makers of the film won a prize.
vérnyomás|n|blood pressure|B1|Magas a vérnyomásom.|My blood pressure is high.
helikopter|n|helicopter|B1|Helikopterrel vitték kórházba.|He was taken to hospital by helicopter.
hivatásos|adj|professional (by occupation); career|B2|Apám hivatásos katona volt.|My father was a professional soldier.
kifogy|v|to run out of {valamiből}; to run out (be used up)|B1|Kifogytunk a kávéból.|We have run out of coffee.
tennivaló|n|things to do; task|B1|Sok a tennivaló a kertben.|There are lots of things to do in the garden.
elrendel|v|to order (officially); to decree|B2|A bíró új vizsgálatot rendelt el.|The judge ordered a new investigation.
elindít|v|to set going; to launch; to start (a machine)|B1|Elindítottam a mosógépet.|I have set the washing machine going.
felőle|pron|about him, her or it; as far as he or she cares|B2|Évek óta nem hallottam felőle.|I have not heard about him for years.
bér|n|wage; pay; rent|B1|Januártól emelik a béreket.|Wages are being raised from January.
tönk|n|stump; log|B2|Leültem egy tönkre az erdőben.|I sat down on a stump in the forest.
tönkre|prefix|to ruin (tönkremegy, tönkretesz)|B2|Ne tedd tönkre a cipődet!|Don't ruin your shoes.
fojt|v|to choke; to stifle; to drown (something) {valamit, valamibe}|B2|Borba fojtotta a bánatát.|He drowned his sorrows in wine.
jutalom|n|reward; bonus|B1|Jutalmat kapott a jó munkáért.|She got a reward for her good work.
fakad|v|to spring {valamiből}; to stem from {valamiből}; to burst into (tears or song) {valamire}|B2|A forrás a sziklából fakad.|The spring rises from the rock.
változó|adj|changing; variable|B1|Változó világban élünk.|We live in a changing world.
éljen|interj|long live; hurrah; hooray|B1|Éljen az ifjú pár!|Long live the newlyweds!
miből|pron|out of what; from what|A2|Miből készül a lecsó?|What is lecsó made out of?
pánik|n|panic|B1|Nincs ok a pánikra.|There is no reason for panic.
körbe|adv|round; in a circle; around|B1|A gyerekek körbe álltak.|The children stood in a circle.
gramm|n|gram|A2|Száz gramm vaj kell hozzá.|You need a hundred grams of butter for it.
mechanika|n|mechanics; mechanism|B2|A mechanika a fizika egyik ága.|Mechanics is a branch of physics.
veszteget|v|to waste (time) {valamit, valamire}; to bribe|B2|Ne vesztegessük erre az időt!|Let's not waste time on this.
hűtlen|adj|unfaithful {valakihez/valamihez}|B2|Hűtlen volt a feleségéhez.|He was unfaithful to his wife.
másodlagos|adj|secondary|B2|A pénz most másodlagos kérdés.|Money is a secondary question now.
szervusz|interj|[informal] hello; [informal] goodbye|A1|Szervusz, rég láttalak!|Hello, I have not seen you for ages!
átok|n|curse|B2|A monda szerint átok ül a váron.|According to legend there is a curse on the castle.
lelet|n|medical report; find (in archaeology); test results|B2|Hozza magával a korábbi leleteit!|Bring your earlier medical reports with you.
vitat|v|to dispute|B2|Nem vitatom, hogy igazad van.|I do not dispute that you are right.
testület|n|body (of officials); board|B2|A testület havonta egyszer ül össze.|The board meets once a month.
hátrány|n|disadvantage; drawback|B1|Mi a városi élet hátránya?|What is the disadvantage of city life?
házigazda|n|host|B1|A házigazda borral kínált minket.|The host offered us wine.
közepette|postp|[formal] amid|B2|Nagy taps közepette lépett a színpadra.|She came on stage amid loud applause.
előtti|adj|before; in front of|B1|A ház előtti fa nagyon öreg.|The tree in front of the house is very old.
gyakorlás|n|practice (practising)|B1|A jó kiejtéshez sok gyakorlás kell.|Good pronunciation takes a lot of practice.
kedvező|adj|favourable {valakinek/valaminek/valaki számára/valakire}; favorable; reasonable (of a price)|B2|Kedvező választ kaptam.|I got a favourable answer.
elképzelhetetlen|adj|unimaginable; inconceivable|B2|A gulyás elképzelhetetlen paprika nélkül.|Goulash is unimaginable without paprika.
levő|adj|being (another form of lévő); located|B2|A sarkon levő bolt már bezárt.|The shop that is on the corner has closed.
fékez|v|to brake; to restrain|B1|A sofőr hirtelen fékezett.|The driver braked suddenly.
éget|v|to burn (something)|B1|Tilos szemetet égetni.|It is forbidden to burn rubbish.
kapaszkodik|v|to hold on {valamibe/valakibe}; to cling {valamibe/valakibe}|B1|Kapaszkodj a korlátba!|Hold on to the rail.
hétköznapi|adj|everyday; weekday; ordinary|B1|Hétköznapi dolgokról beszélgettünk.|We talked about everyday things.
termés|n|crop; fruit (of any plant); harvest|B2|Idén jó volt a termés.|The crop was good this year.
kompromisszum|n|compromise|B2|Végül kompromisszumot kötöttünk.|In the end we reached a compromise.
megtölt|v|to fill (up) {valamit, valamivel}; to load (a gun); to stuff|B1|Töltsd meg az üveget vízzel!|Fill the bottle with water.
kártérítés|n|compensation; damages|B2|Kártérítést kaptunk a késésért.|We got compensation for the delay.
átvisz|v|to take across {valamit, valahova}; to transfer|B1|A komp átvisz minket a túlsó partra.|The ferry takes us across to the far bank.
depresszió|n|depression|B2|A depresszió kezelhető betegség.|Depression is a treatable illness.
kijut|v|to get out {valahonnan}; to get to (a place further out) {valahova}|B2|Hogyan jutok ki az épületből?|How do I get out of the building?
csoki|n|[informal] chocolate|A1|Kérsz egy kis csokit?|Would you like some chocolate?
mobiltelefon|n|mobile phone; cell phone|A1|Kapcsolják ki a mobiltelefonjukat!|Switch off your mobile phones.
hivatalnok|n|official; clerk|B2|A dédapám hivatalnok volt a vasútnál.|My great-grandfather was an official on the railway.
egyforma|adj|alike; identical; the same|A2|Az ikrek teljesen egyformák.|The twins are exactly alike.
taktika|n|tactics; tactic|B2|Az edző taktikát változtatott.|The coach changed tactics.
utasítás|n|instruction; order (a command)|B1|Kövesse az orvos utasításait!|Follow the doctor's instructions.
álláspont|n|standpoint; position (opinion); point of view|B2|Megértem az álláspontját.|I understand your standpoint.
felelősségteljes|adj|responsible (conscientious, or carrying responsibility)|B2|Az ápolók felelősségteljes munkát végeznek.|Nurses do responsible work.
omlik|v|to crumble; to collapse|B2|Omlik a vakolat a falról.|The plaster is crumbling off the wall.
mindaz|pron|all that|B2|Köszönöm mindazt, amit értem tettél.|Thank you for all that you have done for me.
csávó|n|[informal] bloke; [informal] dude|B2|Ismered azt a csávót?|Do you know that bloke?
nagyrészt|adv|largely; mostly|B2|Az ország nagyrészt síkság.|The country is largely a plain.
gyilkol|v|to murder; to kill|B2|A regényben a kertész gyilkolt.|In the novel it was the gardener who did the killing.
lemez|n|record (of music); disc; sheet (of metal); disk; album|B1|Régi lemezeket hallgattunk.|We listened to old records.
összeszed|v|to gather up; to collect; to pull oneself together (összeszedi magát)|B1|Szedd össze a játékaidat!|Gather up your toys.
szegénység|n|poverty|B2|A dédszüleim nagy szegénységben éltek.|My great-grandparents lived in great poverty.
szikla|n|rock; cliff|B1|A vár egy sziklára épült.|The castle was built on a rock.
szorít|v|to grip {valamit}; to pinch (of shoes); to root for {valakinek/valakiért}; to press|B1|A kislány erősen szorította a kezem.|The little girl gripped my hand tightly.
megyei|adj|county|B1|A megyei kórházban dolgozom.|I work at the county hospital.
békés|adj|peaceful|B1|Békés karácsonyt kívánunk!|We wish you a peaceful Christmas!
gondolkodás|n|thinking; way of thinking|B2|Gondolkodás nélkül igent mondtam.|I said yes without thinking.
rendelet|n|decree; regulation|B2|A kormány új rendeletet adott ki.|The government has issued a new decree.
halott|n|dead person; the dead (halottak)|B1|Novemberben a halottainkra emlékezünk.|In November we remember our dead.
megkülönböztet|v|to distinguish {valakitől/valamitől}; to discriminate; to tell apart|B2|Nem tudom megkülönböztetni a testvérétől.|I cannot distinguish him from his brother.
puska|n|rifle; [informal] crib sheet; gun; [informal] cheat sheet|B2|A vadász a vállára vette a puskát.|The hunter shouldered his rifle.
tank|n|tank (for fuel, or in an army)|B1|Majdnem üres a tank.|The tank is almost empty.
bevon|v|to involve {valakit, valamibe}; to coat {valamit, valamivel}; to withdraw (a licence)|B2|A gyerekeket is bevonjuk a főzésbe.|We involve the children in the cooking too.
pusztán|adv|merely; purely|B2|Pusztán kíváncsiságból kérdezem.|I ask merely out of curiosity.
fenyegetés|n|threat|B2|Ez most fenyegetés volt?|Was that a threat?
mellettem|pron|next to me; on my side|A2|Mellettem van még egy hely.|There is one more seat next to me.
ünnepélyes|adj|solemn; ceremonial|B2|Ünnepélyes esküt tettünk.|We took a solemn oath.
megfertőz|v|to infect {valakit, valamivel}|B2|Maradj otthon, nehogy megfertőzz valakit!|Stay at home so that you do not infect anyone.
tőlünk|pron|from us; than us|A2|Nem messze laknak tőlünk.|They live not far from us.
járás|n|district (part of a county); gait; walking|B2|Melyik járáshoz tartozik a falu?|Which district does the village belong to?
beszámol|v|to give an account {valamiről}; to report {valakinek, valamiről}|B2|Részletesen beszámolt az útjáról.|She gave a detailed account of her trip.
nagyjából|adv|roughly; more or less|B1|Nagyjából értem, miről van szó.|I understand roughly what it is about.
ilyenkor|adv|at such times; at this time of day or year|B1|Ilyenkor mindig nagy a dugó.|There is always a big traffic jam at this time.
fényképezőgép|n|camera|A2|Otthon hagytam a fényképezőgépet.|I left the camera at home.
hányan|adv|how many (people)|A2|Hányan vannak a családban?|How many people are there in the family?
fájdalmas|adj|painful|B1|A kezelés nem fájdalmas.|The treatment is not painful.
mellkas|n|chest (of the body)|B1|Fájdalmat érzek a mellkasomban.|I feel a pain in my chest.
tettes|n|culprit; perpetrator|B2|A rendőrség még keresi a tettest.|The police are still looking for the culprit.
kiemelkedő|adj|outstanding|B2|Kiemelkedő eredményt ért el.|She achieved an outstanding result.
erkölcs|n|morals; morality|B2|Régen szigorúbbak voltak az erkölcsök.|Morals used to be stricter.
felkér|v|to ask (formally) {valakit, valamire}; to invite to dance {valakit}|B2|Felkértek egy előadásra.|I have been asked to give a lecture.
tengerfenék|n|seabed|B2|A hajó a tengerfenéken fekszik.|The ship lies on the seabed.
háztartás|n|household; housekeeping|B1|Hányan élnek egy háztartásban?|How many people live in the same household?
takarodik|v|[informal] to clear off (rude) {valahonnan}; [informal] to get out (rude) {valahonnan}|B2|Takarodj a kertemből!|Clear off out of my garden!
sokkol|v|to shock|B2|A hír mindenkit sokkolt.|The news shocked everyone.
oltás|n|vaccination; vaccine; putting out (of a fire)|B1|A kutya megkapta az oltást.|The dog has had its vaccination.
hatály|n|[formal] force (of a law); [formal] effect (of a law)|B2|A törvény januárban lép hatályba.|The law comes into force in January.
vidéki|adj|rural; provincial; country|A2|Szeretem a vidéki életet.|I like rural life.
ötös|adj|number five; top mark (at school)|A2|Az ötös busszal megyek.|I am taking the number five bus.
ugrás|n|jump; leap|B1|Szép ugrás volt!|That was a fine jump!
tanácsadás|n|advice (as a service); counselling; counseling; consultancy|B2|A jogi tanácsadás ingyenes.|The legal advice is free.
ragyogó|adj|shining; brilliant; bright|B2|Ragyogó napsütésben indultunk el.|We set off in brilliant sunshine.
egyszemélyes|adj|single (for one person); one-person|B1|Egyszemélyes sátrat vettem.|I bought a one-person tent.
megbíz|v|to commission {valakit, valamivel}; to put in charge {valakit, valamivel}; to entrust {valakit, valamivel}|B2|Egy ügyvédet bíztam meg az üggyel.|I put a lawyer in charge of the case.
ízlés|n|taste (liking)|B1|Jó ízlésed van.|You have good taste.
életmód|n|way of life; lifestyle|B1|Fontos az egészséges életmód.|A healthy way of life is important.
segély|n|aid; benefit (from the state); welfare|B2|Segélyt küldtek az árvíz áldozatainak.|They sent aid to the victims of the flood.
kienged|v|to let out {valakit, valahonnan}; to discharge (from hospital); to thaw|B1|Engedd ki a kutyát!|Let the dog out.
dér|n|hoar frost; frost|B2|Reggel dér borította a füvet.|In the morning hoar frost covered the grass.
öngyilkosság|n|suicide|B2|Csökkent az öngyilkosságok száma.|The number of suicides has fallen.
láng|n|flame|B1|Főzd kis lángon!|Cook it on a low flame.
gimi|n|[informal] grammar school; [informal] high school|B1|Együtt jártunk gimibe.|We went to grammar school together.
rejteget|v|to keep hidden {valaki elől}|B2|Mit rejtegetsz előlem?|What are you keeping hidden from me?
felbukkan|v|to turn up; to surface|B2|Évek múlva újra felbukkant a faluban.|Years later he turned up in the village again.
lovag|n|knight|B2|A lovag páncélt viselt.|The knight wore armour.
tétel|n|item; exam topic; theorem; movement (in music)|B2|Mi ez a tétel a számlán?|What is this item on the bill?
figura|n|figure; piece (in chess); [informal] character (an odd person)|B2|A fiam fából farag figurákat.|My son carves figures out of wood.
akárhogy|adv|however (in whatever way); no matter how|B2|Akárhogy próbálom, nem sikerül.|However I try, it does not work.
visszavág|v|to retort {valakinek}; to hit back {valakinek}; to cut back {valamit}|B2|Azonnal visszavágott a bátyjának.|She retorted to her brother at once.
fenék|n|bottom; backside; butt|B1|A cukor a csésze fenekén maradt.|The sugar stayed at the bottom of the cup.
hátizsák|n|rucksack; backpack|A2|Nehéz a hátizsákom.|My rucksack is heavy.
jellegzetes|adj|characteristic; typical|B2|A paprikának jellegzetes íze van.|Paprika has a characteristic taste.
nehezebb|adj|harder; heavier; more difficult|A2|Beszélni nehezebb, mint olvasni.|Speaking is harder than reading.
klán|n|clan|B2|A skót klánoknak saját mintájuk van.|Scottish clans have their own patterns.
ide|prefix|here; over here (idejön, idead)|A1|Add ide a tollat!|Pass me the pen.
ellenőrző|n|school report book|B2|Aláírtad a gyerek ellenőrzőjét?|Have you signed the child's school report book?
nélküled|pron|[informal] without you|A2|Nem megyek el nélküled.|I will not go without you.
sikátor|n|alley|B2|Eltévedtünk a szűk sikátorokban.|We got lost in the narrow alleys.
beszerez|v|to procure {valamit, valahonnan/valakitől}; to obtain; to get hold of|B2|Minden iratot beszereztem.|I have obtained all the documents.
úrnő|n|[dated] mistress (of a house); [dated] lady|B2|A kastély úrnője fogadta a vendégeket.|The mistress of the mansion received the guests.
beszerelés|n|installation; fitting|B2|A beszerelés benne van az árban.|Installation is included in the price.
véradó|n|blood donor|B2|A kórház véradókat keres.|The hospital is looking for blood donors.
halláskárosodás|n|hearing loss; hearing damage|B2|A zaj halláskárosodást okozhat.|Noise can cause hearing loss.
állóhely|n|standing room; standing place|B2|Már csak állóhely van.|There is only standing room left.
folyóirat|n|journal; periodical; magazine|B2|A cikk egy orvosi folyóiratban jelent meg.|The article appeared in a medical journal.
fehérorosz|adj|Belarusian|B2|Minszk a fehérorosz főváros.|Minsk is the Belarusian capital.
agykéreg|n|cerebral cortex|B2|Az agykéreg az agy külső rétege.|The cerebral cortex is the outer layer of the brain.
gyártás|n|production; manufacture|B2|Jövőre indul az új autó gyártása.|Production of the new car starts next year.
egyeztetés|n|consultation; coordination; agreement (in grammar)|B2|Hosszú egyeztetés után döntöttek.|They decided after long consultation.
járóka|n|playpen|B2|A baba a járókában játszik.|The baby is playing in the playpen.
korlátozás|n|restriction; limitation|B2|Feloldották a korlátozásokat.|The restrictions have been lifted.
odafent|adv|up there; upstairs|B1|Odafent hidegebb van.|It is colder up there.
feltalál|v|to invent|B1|Bíró László találta fel a golyóstollat.|László Bíró invented the ballpoint pen.
ihlet|v|to inspire|B2|A verset a Tisza ihlette.|The poem was inspired by the Tisza.
erény|n|virtue|B2|A türelem nagy erény.|Patience is a great virtue.
szerte|adv|all over; throughout|B2|Szerte az országban havazik.|It is snowing all over the country.
részesül|v|[formal] to receive {valamiben}; [formal] to have a share in {valamiből}|B2|A család támogatásban részesül.|The family receives support.
réz|n|copper; brass|B2|A vezeték rézből készült.|The wire is made of copper.
perverz|adj|perverted; perverse|B2|Elég perverz a humora.|His humour is pretty perverted.
asszisztens|n|assistant|B1|Az asszisztens adott időpontot.|The assistant gave me an appointment.
felrobbant|v|to blow (something) up|B2|A háborúban felrobbantották a hidakat.|The bridges were blown up in the war.
mindnyájan|pron|all of us, you or them|B1|Mindnyájan ott leszünk.|We will all be there.
harag|n|anger|B1|A harag rossz tanácsadó.|Anger is a bad counsellor.
elszúr|v|[informal] to mess up|B2|Elszúrtam az utolsó feladatot.|I messed up the last exercise.
környezetvédelem|n|environmental protection|B1|Fontos nekem a környezetvédelem.|Environmental protection is important to me.
lassít|v|to slow down {valamit/valamin}|B1|Lassíts a kanyar előtt!|Slow down before the bend.
értelmez|v|to interpret (understand in a certain way) {valamit, valamiként/valaminek}; to make sense of|B2|Hogyan értelmezed ezt a mondatot?|How do you interpret this sentence?
mérgező|adj|poisonous; toxic|B1|Ez a gomba mérgező.|This mushroom is poisonous.
következtet|v|to conclude {valamiből, valamire}; to infer {valamiből, valamire}|B2|Mire következtetsz ebből?|What do you conclude from this?
csepp|n|drop|B1|Egy csepp eső sem esett.|Not a drop of rain fell.
pulzus|n|pulse|B2|Az orvos megmérte a pulzusomat.|The doctor took my pulse.
átalakít|v|to transform {valamit, valamivé/valamire}; to convert {valamit, valamivé/valamire}; to alter|B2|A padlást szobává alakítottuk át.|We converted the loft into a room.
szolga|n|servant|B2|A király hívatta a szolgáját.|The king sent for his servant.
megver|v|to beat (up); to defeat|B1|Megverték az utcán.|He was beaten up in the street.
nagylelkű|adj|generous {valakivel/valakihez}|B2|Köszönjük a nagylelkű ajándékot.|Thank you for the generous gift.
televíziós|adj|television|B2|Ez a kedvenc televíziós műsorom.|This is my favourite television programme.
kaland|n|adventure; affair (a brief romance)|B1|Az utazás nagy kaland volt.|The journey was a great adventure.
sebész|n|surgeon|B1|Tapasztalt sebész végezte a műtétet.|An experienced surgeon did the operation.
sokk|n|shock|B2|A baleset után sokkot kapott.|He went into shock after the accident.
benn|adv|inside; in|A2|Benn van még a főnök?|Is the boss still in?
igazságos|adj|just (fair) {valakivel/valakihez}; fair {valakivel/valakihez}|B1|Mátyás igazságos király volt.|Matthias was a just king.
sötétség|n|darkness|B1|Semmit sem láttam a sötétségben.|I could see nothing in the darkness.
részvét|n|sympathy (in grief); condolences|B1|Fogadja őszinte részvétemet!|Please accept my sincere sympathy.
sérült|adj|injured; damaged; disabled|B1|A sérült játékost lecserélték.|The injured player was substituted.
teherautó|n|lorry; truck|A2|A bútort teherautóval hozták.|The furniture was brought by lorry.
hű|interj|wow|B1|Hű, de hideg van!|Wow, it is cold!
formátum|n|format|B2|Milyen formátumban küldjem a fájlt?|What format shall I send the file in?
alakú|adj|-shaped|B1|Szív alakú tortát sütöttem.|I baked a heart-shaped cake.
remélhetőleg|adv|hopefully|B1|Remélhetőleg holnap nem esik.|Hopefully it will not rain tomorrow.
felrobban|v|to blow up; to explode|B2|Felrobbant egy gázpalack.|A gas cylinder blew up.
megszeg|v|to break (a promise or law)|B2|Megszegte az ígéretét.|He broke his promise.
ellenáll|v|to resist {valakinek/valaminek}|B2|Nem tudok ellenállni a csokinak.|I cannot resist chocolate.
ősi|adj|ancient; ancestral|B2|Ez ősi magyar szokás.|This is an ancient Hungarian custom.
kihúz|v|to pull out {valamit, valahonnan}; to cross out; to unplug|B1|Húzd ki a dugót a konnektorból!|Pull the plug out of the socket.
következtetés|n|conclusion; inference|B2|Milyen következtetésre jutottál?|What conclusion have you come to?
semmiféle|pron|no … whatsoever; no kind of|B1|Semmiféle húst nem eszem.|I eat no meat whatsoever.
eredményez|v|to result in {valamit}|B2|A tárgyalás nem eredményezett megállapodást.|The negotiation did not result in an agreement.
mocsok|n|filth; dirt|B2|Nagy volt a mocsok a pincében.|There was a lot of filth in the cellar.
hány|v|to vomit; to toss; to throw up; to shovel|B1|A gyerek éjjel kétszer hányt.|The child vomited twice in the night.
illetékes|adj|competent (having the authority) {valamiben}; in charge|B2|Forduljon az illetékes hivatalhoz!|Apply to the competent office.
belegondol|v|to think about it {valamibe}; to consider {valamibe}|B2|Ebbe még nem gondoltam bele.|I have not thought about this yet.
rejtély|n|mystery|B2|Rejtély, hova tűnt a kulcs.|It is a mystery where the key has gone.
adás|n|broadcast; programme (on the air); giving|B1|Az adás nyolckor kezdődik.|The broadcast starts at eight.
megbán|v|to come to regret {valamit}; to regret {valamit}|B1|Soha nem bántam meg a döntésemet.|I have never regretted my decision.
láthatatlan|adj|invisible|B2|A baktériumok szabad szemmel láthatatlanok.|Bacteria are invisible to the naked eye.
elővigyázatos|adj|cautious|B2|Legyen elővigyázatos az interneten!|Be cautious on the internet.
szán|n|sleigh; sledge; sled|B2|A szánt két ló húzta.|The sleigh was pulled by two horses.
kötelezettség|n|obligation; duty; commitment|B2|Az állampolgároknak jogaik és kötelezettségeik vannak.|Citizens have rights and obligations.
tv|n|TV|A1|A szobában van tv is.|There is a TV in the room too.
eltart|v|to support (a family) {valakit}; to last {valameddig}; to take (time) {valameddig}|B1|Egyedül tartja el a családját.|She supports her family on her own.
öl|n|lap (of someone seated)|B1|A macska az ölemben alszik.|The cat is asleep on my lap.
királyi|adj|royal|B1|Visegrádon királyi palota állt.|A royal palace stood at Visegrád.
tisztviselő|n|official; civil servant|B2|A tisztviselő átvette az irataimat.|The official took my documents.
könnyedén|adv|with ease; easily|B2|Könnyedén átment a vizsgán.|She passed the exam with ease.
forgatás|n|filming; shoot (of a film); turning|B2|A forgatás miatt lezárták az utcát.|The street was closed because of filming.
megbánt|v|to hurt (someone's feelings) {valakit, valamivel}; to offend|B1|Nem akartalak megbántani.|I did not mean to hurt you.
zsák|n|sack; bag (a big one)|B1|Vettünk egy zsák krumplit.|We bought a sack of potatoes.
bizalmas|adj|confidential; intimate {valakivel}|B2|Ez bizalmas információ.|This is confidential information.
bejár|v|to travel all over {valamit}; to commute {valahova}|B1|Bejártuk az egész országot.|We travelled all over the country.
helytelen|adj|incorrect; improper; wrong|B1|A megadott jelszó helytelen.|The password entered is incorrect.
egyeztet|v|to coordinate {valakivel}; to agree (a time) {valakivel, valamit}; to check (details)|B2|Előbb egyeztetek a kollégámmal.|I will coordinate with my colleague first.
pöcs|n|[vulgar] prick; [vulgar] dick
benneteket|pron|[informal] you (as the object, several people)|A2|Szeretettel várunk benneteket.|We look forward to seeing you all.
ellenséges|adj|hostile {valakivel/valakivel szemben/valaki iránt}; enemy|B2|Miért vagy ilyen ellenséges velem?|Why are you so hostile to me?
süket|adj|deaf (siket is the respectful word)|B1|Az öreg kutyánk már süket.|Our old dog is deaf now.
előrejelzés|n|forecast|B1|Az előrejelzés szerint esni fog.|According to the forecast it is going to rain.
elutasítás|n|rejection; refusal|B2|Mi volt az elutasítás oka?|What was the reason for the rejection?
maradék|n|leftovers; remainder; rest|B1|Tedd a maradékot a hűtőbe!|Put the leftovers in the fridge.
kívüli|adj|outside {valamin}; beyond {valamin}|B2|Sok az iskolán kívüli program.|There are many activities outside school.
ideg|n|nerve|B1|Ez a zaj az idegeimre megy.|This noise gets on my nerves.
klinika|n|clinic; university hospital|B1|A szegedi klinikán műtötték.|He was operated on at the clinic in Szeged.
irányul|v|to be aimed at {valamire/valakire/valaki ellen/valami ellen}|B2|A kérdés a családi állapotára irányult.|The question was aimed at his marital status.
düh|n|rage; fury|B2|Remegett a dühtől.|He was shaking with rage.
alagút|n|tunnel|B1|A vonat beért az alagútba.|The train entered the tunnel.
beavatkozik|v|to intervene {valamibe}; to interfere {valamibe}|B2|Nem akarok beavatkozni a vitába.|I do not want to intervene in the argument.
tipp|n|tip (advice); guess|B1|Tudsz adni egy jó tippet?|Can you give me a good tip?
net|n|[informal] the net; [informal] internet|A2|A neten találtam ezt a receptet.|I found this recipe on the net.
szívás|n|[informal] bummer; suction|B2|Lekésted a vonatot? Ez szívás!|You missed the train? What a bummer!
átkoz|v|to curse|B2|Átkozta a napot, amikor elindult.|He cursed the day he had set out.
ameddig|adv|as long as; as far as|B1|Maradj, ameddig akarsz!|Stay as long as you like.
magunk|pron|ourselves|B1|Magunk festettük ki a lakást.|We painted the flat ourselves.
fair|adj|fair; sporting|B2|Ez így nem fair.|This is not fair.
bohóc|n|clown|B1|A gyerekek nevettek a bohócon.|The children laughed at the clown.
jogos|adj|justified; rightful; legitimate|B2|A panasza teljesen jogos.|Your complaint is completely justified.
csönd|n|silence (another form of csend); quiet|A2|Maradjatok csöndben!|Keep quiet!
ráz|v|to shake; to give an electric shock|B1|Csak a fejét rázta.|He just shook his head.
figyelmeztetés|n|warning|B1|Ez az utolsó figyelmeztetés.|This is the last warning.
műtő|n|operating theatre; operating room|B2|A beteget a műtőbe vitték.|The patient was taken to the operating theatre.
éles|adj|sharp|A2|Vigyázz, éles a kés!|Careful, the knife is sharp!
robbanás|n|explosion; blast|B2|Robbanás történt a gyárban.|There was an explosion at the factory.
műszaki|adj|technical; engineering|B1|A vonat műszaki hiba miatt késik.|The train is late because of a technical fault.
cigi|n|[informal] cigarette|B1|Leszoktam a cigiről.|I have given up cigarettes.
rezsim|n|regime|B2|A rezsim 1989-ben megbukott.|The regime fell in 1989.
vasút|n|railway; railroad|A2|Apám a vasútnál dolgozott.|My father worked for the railway.
túl|prefix|over; beyond (túlél, túllép)|B2|Ne lépd túl a sebességhatárt!|Don't go over the speed limit.
irányító|n|controller; playmaker (in sport)|B2|A pilóta az irányítóval beszél.|The pilot is talking to the controller.
uralkodik|v|to reign; to rule {valakin/valamin/valaki felett/valami felett}; to control (oneself or a feeling) {valamin/valakin}|B2|Mátyás király harminckét évig uralkodott.|King Matthias reigned for thirty-two years.
bőven|adv|amply; plenty|B1|Bőven van még időnk.|We still have plenty of time.
gyermekkor|n|childhood|B1|A gyermekkoromat falun töltöttem.|I spent my childhood in a village.
delta|n|delta|B2|A Duna deltája nagyrészt Romániában van.|The Danube delta is largely in Romania.
hajnali|adj|dawn; early-morning|B1|A hajnali vonattal utazom.|I am travelling on the dawn train.
elmúlik|v|to pass (of time or pain); to be over; to go away (of pain)|A2|Elmúlt a fejfájásom.|My headache has passed.
akadémia|n|academy|B2|Széchenyi alapította az Akadémiát.|Széchenyi founded the Academy.
zombi|n|zombie|B2|Kávé nélkül olyan vagyok, mint egy zombi.|Without coffee I am like a zombie.
főként|adv|mainly; chiefly|B1|Itt főként búzát termesztenek.|They mainly grow wheat here.
mag|n|seed; core; pip; stone (of a fruit)|B1|Tavasszal elvetjük a magokat.|We sow the seeds in spring.
túloz|v|to exaggerate|B2|Szerintem egy kicsit túlzol.|I think you are exaggerating a little.
becsületes|adj|honest (not cheating); decent|B1|A nagyapám becsületes ember volt.|My grandfather was an honest man.
nyáron|adv|in summer|A1|Nyáron a Balatonra megyünk.|In summer we go to Lake Balaton.
festett|adj|painted; dyed|B1|Húsvétkor festett tojást kapnak a fiúk.|At Easter the boys get painted eggs.
stabil|adj|stable; steady|B2|A beteg állapota stabil.|The patient's condition is stable.
alternatíva|n|alternative|B2|A vonat jó alternatíva az autó helyett.|The train is a good alternative to the car.
varázs|n|magic (charm); charm; spell|B2|Ennek a városnak különleges varázsa van.|This town has a special magic.
dicsőség|n|glory|B2|Dicsőséget szerzett a hazájának.|He brought glory to his homeland.
ily|pron|[formal] such (literary for ilyen)|B2|Ily módon időt nyerünk.|In such a way we gain time.
indokol|v|to give reasons for; to justify {valamit, valamivel}|B2|Kérem, indokolja a válaszát!|Please give reasons for your answer.
puszta|n|puszta (the grassland of the Great Plain)|B1|A hortobágyi pusztán lovak legelnek.|Horses graze on the Hortobágy puszta.
diplomácia|n|diplomacy|B2|A diplomácia türelmet igényel.|Diplomacy requires patience.
elvtárs|n|[dated] comrade (in communist use)|B2|Akkoriban mindenkit elvtársnak szólítottak.|In those days everyone was addressed as comrade.
csalódik|v|to be disappointed {valakiben/valamiben}|B1|Nagyot csalódtam benne.|I was very disappointed in him.
halk|adj|quiet (not loud); soft (of a sound)|A2|Halk zene szólt.|Quiet music was playing.
megalapít|v|to found; to establish|B1|Tíz éve alapítottuk meg a céget.|We founded the company ten years ago.
elbűvöl|v|to charm {valakit, valamivel}; to enchant|B2|A város teljesen elbűvölt.|The city completely charmed me.
kiszámít|v|to calculate; to work out|B1|Számítsuk ki a költségeket!|Let's calculate the costs.
büszkélkedik|v|to take pride in {valamivel/valakivel}; to boast {valamivel/valakivel}|B2|A nagymama az unokáival büszkélkedik.|Grandma takes pride in her grandchildren.
megnevez|v|to name; to identify|B2|Nevezzen meg három magyar várost!|Name three Hungarian towns.
főtér|n|main square|A2|Szombaton vásár lesz a főtéren.|There will be a fair in the main square on Saturday.
körút|n|boulevard; tour; ring road|A2|A négyes villamos a körúton jár.|The number four tram runs along the boulevard.
labdarúgás|n|football; soccer|B1|A labdarúgás a legnépszerűbb sport.|Football is the most popular sport.
műemlék|n|historic building; monument (a protected building)|B1|Ez a templom műemlék.|This church is a historic building.
népszavazás|n|referendum|B2|A kérdésről népszavazást tartottak.|A referendum was held on the question.
panzió|n|guest house; bed and breakfast|A2|Szobát foglaltam egy panzióban.|I have booked a room in a guest house.
szocializmus|n|socialism|B2|A szüleim a szocializmusban nőttek fel.|My parents grew up under socialism.
budapesti|adj|of Budapest; from Budapest|A1|A feleségem budapesti.|My wife is from Budapest.
magyarországi|adj|of Hungary; in Hungary|A2|Van magyarországi lakcíme?|Do you have an address in Hungary?
keresztel|v|to christen {valakit, valaminek/valamire}; to baptise; to baptize|B1|A kislányt Annának keresztelték.|The little girl was christened Anna.
megszavaz|v|to vote through; to pass (a law)|B2|Az Országgyűlés megszavazta a törvényt.|The National Assembly voted the law through.
szalag|n|ribbon; tape|B1|Piros szalagot kötött a hajába.|She tied a red ribbon in her hair.
elnézés|n|pardon; forgiveness|A2|Elnézését kérem a zavarásért.|I beg your pardon for disturbing you.
vétel|n|purchase; reception (of a signal)|B2|Ez az autó jó vétel volt.|This car was a good purchase.
bosszantó|adj|annoying; irritating|B1|Bosszantó hibát követtem el.|I made an annoying mistake.
tán|part|perhaps (informal or literary)|B2|Tán csak nem vagy beteg?|You are not ill, by any chance?
hozzátok|pron|[informal] to you (several people); [informal] to your place (several people)|A2|Este átmegyek hozzátok.|I will come over to your place in the evening.
rémes|adj|ghastly; awful; dreadful|B2|Rémes napom volt.|I have had a ghastly day.
keveset|adv|little; not much|A1|Keveset aludtam az éjjel.|I slept little last night.
négyes|adj|number four; good (the second highest school mark)|A2|A négyes szobában lakom.|I am staying in room number four.
megfigyelés|n|observation; surveillance|B2|Megfigyelésre bent tartották a kórházban.|He was kept in hospital for observation.
biblia|n|bible|B1|Megvan még a dédanyám bibliája.|We still have my great-grandmother's bible.
nyomorult|adj|wretched; miserable|B2|Nyomorult körülmények között éltek.|They lived in wretched conditions.
korlátozott|adj|limited; restricted|B2|A helyek száma korlátozott.|The number of places is limited.
utazó|n|traveller; traveler|B2|A fáradt utazó szállást keresett.|The tired traveller was looking for a place to stay.
felsőfokú|adj|higher (of education); advanced|B1|Felsőfokú végzettségem van.|I have a higher education qualification.
lazít|v|to relax; to loosen|B1|Hétvégén csak lazítok.|At the weekend I just relax.
elvesztés|n|loss (losing something)|B2|Bejelentettem az útlevelem elvesztését.|I reported the loss of my passport.
show|n|show|B1|A show este nyolckor kezdődik.|The show starts at eight in the evening.
idehoz|v|to bring here|A2|Idehoznád a szemüvegemet?|Would you bring my glasses here?
féreg|n|worm; vermin|B2|Féreg van az almában.|There is a worm in the apple.
jövedelem|n|income|B1|Mennyi a havi jövedelme?|What is your monthly income?
lejárat|n|expiry; way down; expiration|B2|Mi a kártya lejáratának dátuma?|What is the card's date of expiry?
szül|v|to give birth; to give rise to|B1|A nővérem kislányt szült.|My elder sister gave birth to a girl.
szívroham|n|heart attack|B2|A szomszédunk szívrohamot kapott.|Our neighbour had a heart attack.
nagykövet|n|ambassador|B1|A nagykövet köszöntötte az új állampolgárokat.|The ambassador welcomed the new citizens.
részleg|n|department; section|B2|Melyik részlegen dolgozol?|Which department do you work in?
átgondol|v|to think through; to think over|B1|Ezt még át kell gondolnom.|I still have to think this through.
rólunk|pron|about us; of us|A2|Mit mondtak rólunk?|What did they say about us?
beismer|v|to admit (a fault) {valakinek, valamit}; to own up to; to confess|B2|Beismerte, hogy hibázott.|He admitted that he had made a mistake.
értelmetlen|adj|pointless; meaningless; senseless|B2|Értelmetlen ezen vitatkozni.|It is pointless to argue about this.
rabszolga|n|slave|B2|Az ókori Rómában sok rabszolga élt.|Many slaves lived in ancient Rome.
keresztény|adj|Christian|B1|A húsvét keresztény ünnep.|Easter is a Christian holiday.
számítás|n|calculation; reckoning|B2|Hiba van a számításban.|There is a mistake in the calculation.
egyén|n|individual|B2|A törvény védi az egyén jogait.|The law protects the rights of the individual.
fizikai|adj|physical|B1|Nehéz fizikai munkát végez.|He does heavy physical work.
kedvelt|adj|popular; well-liked|B1|Eger kedvelt úti cél.|Eger is a popular destination.
kiesik|v|to fall out {valahonnan/valamin}; to be knocked out (of a competition) {valamiből}|B1|Kiesett a kulcs a zsebemből.|The key fell out of my pocket.
barlang|n|cave|B1|Az aggteleki barlang nagyon híres.|The cave at Aggtelek is very famous.
passz|n|pass (in a game); [informal] no idea|B2|Szép passzt adott a csatárnak.|He gave the striker a fine pass.
nyerő|adj|winning|B2|Ez nyerő ötlet!|That is a winning idea!
elfut|v|to run away {valaki elől/valami elől}; to run (to a place) {valahova}|B1|A nyúl elfutott a kutya elől.|The hare ran away from the dog.
heti|adj|weekly|A2|Heti két magyarórám van.|I have two Hungarian lessons a week.
fejlemény|n|development (a new event)|B2|Van új fejlemény az ügyben?|Is there a new development in the case?
tű|n|needle; pin|B1|Van nálad tű és cérna?|Do you have a needle and thread on you?
olimpiai|adj|Olympic|B1|Az edzőm olimpiai bajnok volt.|My coach was an Olympic champion.
gyújt|v|to light (a fire or candle); to ignite|B1|Gyertyát gyújtunk a temetőben.|We light a candle in the cemetery.
kitart|v|to persevere; to hold out {valameddig}; to stick by {valaki mellett/valami mellett}|B2|Tarts ki, mindjárt ott vagyunk!|Hold on, we are nearly there!
veterán|n|veteran|B2|A nagyapám háborús veterán.|My grandfather is a war veteran.
gyengeség|n|weakness|B2|A láz gyengeséget okoz.|Fever causes weakness.
bűzlik|v|to stink {valamitől}|B2|A szoba bűzlik a füsttől.|The room stinks of smoke.
elegáns|adj|elegant; smart (well dressed)|A2|Nagyon elegáns vagy ma!|You are very elegant today!
pajtás|n|[informal] pal; [informal] buddy; playmate|B2|Gyere, pajtás, menjünk!|Come on, pal, let's go!
alapító|n|founder|B2|A cég alapítója a nagyapám volt.|The founder of the company was my grandfather.
idővel|adv|in time (as time passes); eventually|B1|Idővel minden könnyebb lesz.|In time everything will be easier.
generátor|n|generator|B2|A kórháznak saját generátora van.|The hospital has its own generator.
külföldre|adv|abroad (of going there)|A2|Nyáron külföldre utazunk.|We are travelling abroad in the summer.
hazafelé|adv|on the way home; homewards|A2|Hazafelé veszek kenyeret.|I will buy bread on the way home.
befog|v|to cover (one's mouth or ears); to harness; [informal] to shut up (rude: fogd be)|B2|Befogtam a fülemet a zaj miatt.|I covered my ears because of the noise.
bájos|adj|charming|B2|Szentendre bájos kisváros.|Szentendre is a charming little town.
vonul|v|to march {valahova}; to move in procession; to migrate (of birds); to retire (nyugdíjba vonul)|B2|A tömeg a Parlament elé vonult.|The crowd marched to the Parliament.
feszült|adj|tense|B2|Feszült volt a hangulat.|The mood was tense.
hűség|n|loyalty; faithfulness; allegiance|B2|Hűséget esküdtek a királynak.|They swore loyalty to the king.
megcsal|v|to cheat on {valakit, valakivel}; to deceive|B2|Megcsalta a férjét.|She cheated on her husband.
mókás|adj|funny|B1|Mókás sapka van rajtad.|You have a funny hat on.
cella|n|cell (in a prison or a table)|B2|Négyen voltak egy cellában.|There were four of them in one cell.
tartozás|n|debt|B2|Kifizettem a tartozásomat.|I have paid my debt.
bumm|interj|bang; boom|B2|Bumm, becsapódott az ajtó!|Bang, the door slammed!
maszk|n|mask|B1|Az orvos maszkot visel.|The doctor is wearing a mask.
beválik|v|to prove good {valakinek}; to work well {valakinek}; to come true (of a prediction)|B2|Ez a recept mindig beválik.|This recipe always works well.
bukás|n|fall (from power); failure; downfall|B2|A kormány bukása után választást tartottak.|After the fall of the government an election was held.
ellenkező|adj|opposite; contrary|B1|Az ellenkező irányba kell mennie.|You have to go in the opposite direction.
felül|postp|above (with -n); over (with -n); on top of (in addition to)|B2|Tízezer forinton felül ingyenes a szállítás.|Delivery is free above ten thousand forints.
megérint|v|to touch; to move (emotionally)|B1|Megérintette a vállamat.|She touched my shoulder.
elvégre|adv|after all|B2|Segítek, elvégre barátok vagyunk.|I will help; after all, we are friends.
irodalmi|adj|literary|B2|Kertész Imre irodalmi Nobel-díjat kapott.|Imre Kertész won the Nobel Prize for literature.
eltemet|v|to bury; to lay to rest|B1|A szülőfalujában temették el.|He was buried in his native village.
fertőzés|n|infection|B1|A kézmosás véd a fertőzéstől.|Washing your hands protects against infection.
bulizik|v|[informal] to party|B1|Hajnalig buliztunk.|We partied until dawn.
duma|n|[informal] chat; [informal] patter; [informal] empty talk|B2|Elég a dumából, dolgozzunk!|Enough chat, let's work!
temet|v|to bury|B1|Pénteken temetik a szomszédunkat.|Our neighbour is being buried on Friday.
büntet|v|to punish {valakit, valamiért/valami miatt}; to fine {valakit, valamire/valamivel}|B1|A törvény szigorúan bünteti a lopást.|The law punishes theft severely.
becsül|v|to respect {valakit/valamit}; to estimate {valamit, valamire}; to value|B2|Nagyon becsülöm az őszinteségedet.|I really respect your honesty.
kóma|n|coma|B2|A beteg felébredt a kómából.|The patient woke from the coma.
ébresztő|n|alarm; wake-up call|B1|Hatra állítottam az ébresztőt.|I have set the alarm for six.
róluk|pron|about them; of them|A2|Sokat hallottam róluk.|I have heard a lot about them.
kínoz|v|to torture; to torment {valakit, valamivel}|B2|Ne kínozd az állatokat!|Don't torment animals.
pont|adv|exactly; just|A2|Pont ezt kerestem.|This is exactly what I was looking for.
teljesség|n|completeness; entirety|B2|A lista nem törekszik teljességre.|The list does not aim at completeness.
kirabol|v|to rob (a person or place)|B1|Kirabolták a postát.|The post office has been robbed.
logikus|adj|logical|B1|A magyar nyelvtan nagyon logikus.|Hungarian grammar is very logical.
halálozás|n|[formal] death (in official use); [formal] mortality|B2|Mi a halálozás helye és ideje?|What is the place and date of death?
roncs|n|wreck|B2|Az autóból csak roncs maradt.|Only a wreck was left of the car.
tigris|n|tiger|A2|Láttunk egy tigrist az állatkertben.|We saw a tiger at the zoo.
col|n|inch|B2|Egy col körülbelül két és fél centi.|An inch is about two and a half centimetres.
harap|v|to bite {valamibe/valakibe}|B1|Vigyázat, a kutya harap!|Beware, the dog bites!
túlságos|adj|excessive|B2|A túlságos óvatosság is hiba lehet.|Excessive caution can be a mistake too.
eszméletlen|adj|unconscious; [informal] incredible|B2|A sérült eszméletlen, de lélegzik.|The casualty is unconscious but breathing.
indíték|n|motive|B2|Mi volt a tettes indítéka?|What was the culprit's motive?
téves|adj|mistaken; wrong; false|B1|Téves számot hívott.|You have called the wrong number.
infó|n|[informal] info|B1|Köszi az infót!|Thanks for the info!
emberölés|n|homicide; manslaughter; murder|B2|Emberölésért ítélték el.|He was convicted of homicide.
lefogad|v|to bet (that something is so)|B2|Lefogadom, hogy elkésik.|I bet he will be late.
félig|adv|half; halfway|A2|Félig magyar vagyok.|I am half Hungarian.
baseball|n|baseball|B1|Amerikában népszerű a baseball.|Baseball is popular in America.
jóindulatú|adj|well-meaning {valakivel/valakihez/valaki iránt}; benign; kindly|B2|A főnököm szigorú, de jóindulatú.|My boss is strict but well-meaning.
széf|n|safe (for valuables)|B1|Az útlevelem a széfben van.|My passport is in the safe.
isteni|adj|divine; [informal] heavenly (delicious)|B1|Isteni ez a torta!|This cake is divine!
hoppá|interj|oops; whoops|A2|Hoppá, kiöntöttem a kávét!|Oops, I have spilt the coffee!
eltalál|v|to hit (a target) {valamit/valakit}; to guess right; to find one's way {valahova}|B1|A labda eltalálta az ablakot.|The ball hit the window.
szomorúság|n|sadness; sorrow|B1|Szomorúságot láttam a szemében.|I saw sadness in her eyes.
sérül|v|to be injured; to be damaged; to be violated (of a right)|B2|A csomag nem sérült.|The parcel was not damaged.
láttán|postp|at the sight of; on seeing|B2|Az ajándék láttán elmosolyodott.|She smiled at the sight of the present.
négyszemközt|adv|in private; one to one|B2|Beszélhetnénk négyszemközt?|Could we talk in private?
erősítés|n|reinforcement; strengthening; backup (more people)|B2|A rendőrök erősítést kértek.|The police asked for reinforcements.
törvényes|adj|lawful; legal; legitimate|B2|Ki a gyermek törvényes képviselője?|Who is the child's legal representative?
legszebb|adj|most beautiful|A2|Ez volt életem legszebb napja.|It was the most beautiful day of my life.
centi|n|[informal] centimetre; [informal] centimeter; [informal] tape measure|A2|Száznyolcvan centi magas vagyok.|I am a hundred and eighty centimetres tall.
fejében|postp|in return for|B2|A munka fejében szállást kapott.|He got lodging in return for the work.
hozzájuk|pron|to them; to their place|A2|Vasárnap elmegyünk hozzájuk.|We are going to their place on Sunday.
hálaadás|n|thanksgiving|B2|Amerikában hálaadáskor pulykát esznek.|In America they eat turkey at Thanksgiving.
pite|n|pie|A2|Almás pitét sütöttem.|I have baked an apple pie.
elegendő|adj|sufficient {valamire/valamihez}; enough {valamire/valamihez}|B2|Egy fénykép elegendő a kérelemhez.|One photograph is sufficient for the application.
bűntett|n|[formal] crime (a serious one); [formal] felony|B2|Súlyos bűntettel vádolják.|He is accused of a serious crime.
bravó|interj|bravo; well done|B1|Bravó, ez nagyon szép volt!|Bravo, that was very nice!
kívülálló|n|outsider|B2|Eleinte kívülállónak éreztem magam.|At first I felt like an outsider.
összefut|v|to run into (someone) {valakivel}; to bump into (someone) {valakivel}|B1|Tegnap összefutottam egy régi barátommal.|Yesterday I ran into an old friend.
javítás|n|repair; correction; improvement|B1|Mennyibe kerül a javítás?|How much does the repair cost?
erőltet|v|to force {valamit, valakire}; to strain|B2|Ne erőltesd rám a véleményedet!|Don't force your opinion on me.
bankár|n|banker|B2|A nagybátyja gazdag bankár volt.|His uncle was a rich banker.
szállító|n|supplier; carrier|B2|A szállító holnap hozza az árut.|The supplier is bringing the goods tomorrow.
genetika|n|genetics|B2|A genetika az öröklődés tudománya.|Genetics is the science of heredity.
edzés|n|training (in sport); workout; practice (in sport)|A2|Hetente kétszer járok edzésre.|I go to training twice a week.
elájul|v|to faint {valamitől}; to pass out|B1|Majdnem elájultam a hőségtől.|I nearly fainted from the heat.
fivér|n|[formal] brother|B1|Két fivérem és egy nővérem van.|I have two brothers and an elder sister.
dehogyis|part|not at all; of course not|B1|Dehogyis, nem zavarsz!|Not at all, you are not disturbing me!
pisil|v|[informal] to pee; [informal] to wee|B1|A gyereknek pisilnie kell.|The child needs to pee.
járőr|n|patrol|B2|A járőr megállította az autót.|The patrol stopped the car.
hosszan|adv|at length; for a long time|B1|Hosszan beszélgettünk a múltról.|We talked at length about the past.
nyári|adj|summer|A2|Mikor kezdődik a nyári szünet?|When does the summer holiday start?
kényelmetlen|adj|uncomfortable; awkward; inconvenient|A2|Kényelmetlen ez a szék.|This chair is uncomfortable.
nukleáris|adj|nuclear|B2|Az országnak nincs nukleáris fegyvere.|The country has no nuclear weapons.
fizetett|adj|paid|B1|Húsz nap fizetett szabadságom van.|I have twenty days of paid leave.
meggyőző|adj|convincing|B2|Meggyőző érveket mondott.|She gave convincing arguments.
okol|v|to blame {valakit, valamiért/valami miatt}|B2|Magát okolja a balesetért.|He blames himself for the accident.
bűnügyi|adj|criminal; crime|B2|Szeretem a bűnügyi regényeket.|I like crime novels.
terápia|n|therapy|B2|A terápia sokat segített.|The therapy helped a lot.
sajnálat|n|regret; pity|B2|Sajnálattal közöljük, hogy az előadás elmarad.|We announce with regret that the performance is cancelled.
milliós|adj|of millions; worth millions|B2|A vihar milliós károkat okozott.|The storm caused damage worth millions.
bél|n|intestine; gut; inside (of bread or a nut); refill (of a pen)|B2|A rost jót tesz a beleknek.|Fibre is good for the intestines.
áru|n|goods; merchandise; product|B1|Reggel friss áru érkezik.|Fresh goods arrive in the morning.
érdekeltség|n|interest (a stake in a business); holding|B2|A cégnek külföldön is vannak érdekeltségei.|The company has interests abroad too.
szél#edge|n|edge; margin; outskirts|B1|A falu szélén lakunk.|We live on the edge of the village.
tartó|adj|lasting (for a time); heading for|B2|A Bécsbe tartó vonat késik.|The train heading for Vienna is late.
basszus|n|bass (in music)|B2|Apám basszust énekel a kórusban.|My father sings bass in the choir.
régebben|adv|formerly; in the past; longer (for a longer time)|A2|Régebben Szegeden laktam.|I formerly lived in Szeged.
közülünk|pron|of us; from among us|B1|Közülünk csak én tudok vezetni.|I am the only one of us who can drive.
méh#womb|n|womb; uterus|B2|A baba az anya méhében fejlődik.|The baby develops in its mother's womb.
fogoly#partridge|n|partridge|B2|A fogoly a mezőn fészkel.|The partridge nests in the fields.
hold#acre|n|[dated] acre (an old measure of land, about 0.57 hectares)|B2|A dédapámnak tíz hold földje volt.|My great-grandfather had ten acres of land.
mikró|n|[informal] microwave|A2|Melegítsd meg a levest a mikróban!|Heat the soup up in the microwave.
vízforraló|n|kettle|A2|Kapcsold be a vízforralót!|Switch the kettle on.
jegyautomata|n|ticket machine|A2|Nem működik a jegyautomata.|The ticket machine is not working.
parkolóhely|n|parking space|A2|Nem találtam parkolóhelyet.|I could not find a parking space.
stoppol|v|to hitchhike; to darn|B2|Diákként sokat stoppoltam.|I hitchhiked a lot as a student.
leárazás|n|sale (at reduced prices); price cut|B1|Januárban nagy leárazás lesz.|There will be a big sale in January.
bevásárlókocsi|n|shopping trolley; shopping cart|B1|Tele van a bevásárlókocsi.|The shopping trolley is full.
vágyakozik|v|to long {valamire/valakire/valami után/valaki után/valahova}; to yearn|B2|Egész életében a szülőföldje után vágyakozott.|All his life he longed for his native land.
bővelkedik|v|[formal] to abound {valamiben}; [formal] to be rich in {valamiben}|B2|Az ország bővelkedik gyógyvizekben.|The country abounds in medicinal waters.
összebarátkozik|v|to become friends {valakivel}|B1|Hamar összebarátkoztunk a szomszédokkal.|We soon became friends with the neighbours.
leiratkozik|v|to unsubscribe {valamiről}|B2|Leiratkoztam a hírlevélről.|I have unsubscribed from the newsletter.
rákattint|v|to click on {valamire}|B1|Kattints rá a képre!|Click on the picture.
kitereget|v|to hang out (washing)|B1|Kiteregettem a ruhákat az erkélyen.|I have hung out the clothes on the balcony.
vonalzó|n|ruler (for drawing lines)|B1|Húzd alá vonalzóval!|Underline it with a ruler.
naptej|n|sun cream; sunscreen|B1|Kend be magad naptejjel!|Put some sun cream on.
kapucsengő|n|doorbell (at a gate or street door)|B2|Nem szól a kapucsengő.|The doorbell is not ringing.
`;
