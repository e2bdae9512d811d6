export default `
bizottság|n|committee; commission|B2|A bizottság jövő héten dönt.|The committee will decide next week.
számos|num|numerous; a number of|B2|A városban számos múzeum van.|There are numerous museums in the city.
innen|adv|from here|A1|Messze van innen a piac?|Is the market far from here?
fekete|adj|black|A1|Fekete autónk van.|We have a black car.
kocsi|n|car; carriage; cart; trolley|A1|Hol hagytad a kocsit?|Where did you leave the car?
tiszta|adj|clean; clear; pure|A1|Kérek egy tiszta törülközőt.|I would like a clean towel.
egyetem|n|university|A1|Szegeden végeztem el az egyetemet.|I graduated from university in Szeged.
megfelelő|adj|suitable {valakinek/valaminek/valamire/valamihez/valaki számára}; appropriate; adequate|B1|Megfelelő önnek ez az időpont?|Is this time suitable for you?
lép|v|to step {valahova}; to move (in a board game); to enter (into contact or force)|A2|Ne lépj a fűre!|Don't step on the grass.
föld|n|earth; ground; land; soil; floor (as where things fall)|A2|Leesett a földre.|It fell to the ground.
során|postp|in the course of; during|B2|Az interjú során magyarul beszélünk.|We speak Hungarian during the interview.
velem|pron|with me|A1|Gyere velem!|Come with me!
további|adj|further; additional|B1|Van további kérdése?|Do you have any further questions?
társaság|n|company (people); society; group (of friends); company (a firm)|B1|Jó társaságban gyorsan telik az idő.|Time passes quickly in good company.
hiszen|conj|since (as we know); after all|B1|Ismered őt, hiszen együtt dolgoztok.|You know him; after all, you work together.
köt|v|to tie {valamit, valamihez/valamire}; to knit; to conclude (a contract) {valakivel, valamit}; to bind|B1|Tíz éve kötöttünk házasságot.|We got married ten years ago.
otthon|n|home|A2|Ez a város lett az otthonom.|This town has become my home.
mennyi|pron|how much; how many|A1|Mennyibe kerül a jegy?|How much does the ticket cost?
második|num|second|A1|Ez a második utam ide.|This is my second trip here.
információ|n|information; information desk|A1|Hol kaphatok több információt?|Where can I get more information?
nő|v|to grow; to increase (by or to an amount) {valamivel/valamire}|A2|Gyorsan nőnek a gyerekek.|Children grow fast.
baleset|n|accident|A2|Baleset történt az autópályán.|There has been an accident on the motorway.
hat|num|six|A1|Hat napot töltöttünk Egerben.|We spent six days in Eger.
ötlet|n|idea|A2|Van egy ötletem!|I have an idea!
iroda|n|office (a room or firm)|A1|Kilencre érek be az irodába.|I get to the office by nine.
remek|adj|splendid; great; excellent|A2|Remek szakács vagy!|You are a splendid cook!
kíván|v|to wish {valakinek, valamit}; to desire; [formal] to wish to {-ni}; to require {valakitől, valamit}|A1|Jó étvágyat kívánok!|Enjoy your meal!
gyors|adj|fast; quick|A1|Köszönöm a gyors választ.|Thank you for the quick reply.
boldog|adj|happy {valakivel/valamitől/valami miatt}|A1|Boldog születésnapot!|Happy birthday!
alá|postp|to under; under (of going there)|A2|Tedd a táskát a szék alá!|Put the bag under the chair!
szív|n|heart|A2|Gyorsan ver a szívem.|My heart is beating fast.
fog|n|tooth|A1|Lefekvés előtt fogat mosok.|I brush my teeth before bed.
belül|postp|within {valamin belül}; inside (with -n)|B1|Egy héten belül válaszolunk.|We will reply within a week.
dönt|v|to decide {valamiről/valamiben/valami mellett/valami felől}; to overturn; to tilt; to break (a record)|A2|Úgy döntöttünk, hogy maradunk.|We decided to stay.
drága|adj|expensive; dear; precious|A1|Ez nekem túl drága.|This is too expensive for me.
készül|v|to get ready {valamire/valamihez/valahova}; to be made {valamiből}; to prepare {valamire/valamihez}; to be about to {-ni}|A2|A vizsgára készülök.|I'm preparing for the exam.
film|n|film; movie|A1|Láttad már ezt a filmet?|Have you seen this film yet?
jel|n|sign; signal; mark|B1|Ez jó jel.|That is a good sign.
támogat|v|to support {valakit, valamiben/valamivel}; to sponsor|B1|A családom mindenben támogat.|My family supports me in everything.
könyv|n|book|A1|Kölcsönadod ezt a könyvet?|Will you lend me this book?
nyilatkozik|v|to make a statement {valamiről}; to declare {valamiről}; to give an interview {valakinek}|B2|Írásban kell nyilatkoznia.|You have to make a statement in writing.
ugyanaz|pron|the same (one)|A2|Én is ugyanazt kérem.|I would like the same too.
múlik|v|to pass (of time); to depend {valakin/valamin}; to wear off|B1|Gyorsan múlik az idő.|Time passes quickly.
összeg|n|sum; amount|B1|Átutaltam az összeget.|I have transferred the amount.
lehetséges|adj|possible|B1|Lehetséges, hogy tévedek.|It is possible that I am wrong.
ügyfél|n|client; customer (of a bank or office)|B1|Sok ügyfél várakozik.|Many clients are waiting.
hölgy|n|lady|A2|Átadtam a helyem egy idős hölgynek.|I gave up my seat to an elderly lady.
elnézést|interj|excuse me; sorry|A1|Elnézést, szabad ez a hely?|Excuse me, is this seat free?
fegyver|n|weapon; gun|B1|Fegyvert tilos behozni.|It is forbidden to bring in weapons.
férj|n|husband|A1|A férjem otthonról dolgozik.|My husband works from home.
szolgáltató|n|service provider; supplier|B2|Másik szolgáltatót választottunk.|We chose a different service provider.
levél|n|letter; leaf|A1|Levelet írok a nagymamámnak.|I am writing a letter to my grandma.
gyermek|n|[formal] child|A2|Három gyermek édesapja vagyok.|I am the father of three children.
ezelőtt|postp|ago (with -val/-vel); before now|A2|Öt évvel ezelőtt költöztünk ide.|We moved here five years ago.
érték|n|value; worth; asset|B1|Mekkora a lakás értéke?|What is the value of the flat?
holnap|adv|tomorrow|A1|Holnap korán kelek.|I am getting up early tomorrow.
előző|adj|previous|A2|Mi volt az előző címe?|What was your previous address?
gyakran|adv|often; frequently|A1|Gyakran főzök levest.|I often make soup.
zár|v|to close; to lock; to shut|A1|Hánykor zár a posta?|What time does the post office close?
egyre|adv|more and more; increasingly|B1|Egyre jobban beszélsz.|You speak better and better.
nyújt|v|to stretch; to provide {valakinek, valamit}; to hold out {valakinek, valamit}; to roll out (dough)|B1|Kezet nyújtott nekem.|He held out his hand to me.
alig|adv|hardly; barely|A2|Alig hallak.|I can hardly hear you.
jobban|adv|better; more|A1|Ma már jobban vagyok.|I am better today.
készít|v|to make {valamiből, valamit}; to prepare; to take (a photo) {valakiről/valamiről, valamit}|A2|Salátát készítek vacsorára.|I'm making a salad for dinner.
válság|n|crisis|B2|A válság alatt sokan elvesztették a munkájukat.|Many people lost their jobs during the crisis.
tökéletes|adj|perfect|A2|Senki sem tökéletes.|Nobody is perfect.
pár|n|pair; couple; partner (in love or dancing)|A2|Vettem egy pár cipőt.|I bought a pair of shoes.
mindkettő|pron|both (standing alone)|A2|Mindkettő tetszik.|I like both.
mozi|n|cinema; movie theater|A1|Mit játszanak a moziban?|What is on at the cinema?
energia|n|energy|B1|Tele vagyok energiával.|I am full of energy.
jövő|n|the future; future|A2|Mik a tervei a jövőre nézve?|What are your plans for the future?
azok|pron|those|A1|Azok a házak nagyon régiek.|Those houses are very old.
könnyű|adj|easy; light (in weight)|A1|Könnyű volt a vizsga.|The exam was easy.
bizonyos|adj|certain (not named); [formal] sure {valamiben}|B1|Bizonyos ételeket nem ehetek.|I cannot eat certain foods.
kedves|adj|kind {valakihez/valakivel}; dear; nice|A1|Nagyon kedvesek a szomszédaink.|Our neighbours are very kind.
sincs|v|to not be either|A2|Nekem sincs autóm.|I don't have a car either.
utazás|n|journey; travel; trip|A2|Fárasztó volt az utazás.|The journey was tiring.
kérem|interj|please; you're welcome|A1|Kérem, várjon egy percet!|Please wait a minute.
nevez|v|to call {valakit, valaminek}; to name; to enter (a competition) {valamire/valamibe}|B1|A Balatont magyar tengernek nevezik.|Lake Balaton is called the Hungarian sea.
cseh|adj|Czech|A2|Prága a cseh főváros.|Prague is the Czech capital.
megért|v|to understand; to grasp|A2|Végre megértettem a szabályt.|At last I understood the rule.
veled|pron|[informal] with you|A1|Beszélhetek veled?|May I speak with you?
ügyvéd|n|lawyer; solicitor; attorney|A2|Ügyvédhez fordultam.|I turned to a lawyer.
közöl|v|to announce {valakivel, valamit}; to publish; to inform|B2|Holnap közlik az eredményt.|They'll announce the result tomorrow.
anyag|n|material; substance; fabric; matter|B1|Milyen anyagból van ez az ing?|What material is this shirt made of?
nála|pron|at his or her place; on him or her; than him or her|A2|Nincs nála pénz.|He has no money on him.
történet|n|story; history (of something)|A2|Ez hosszú történet.|It is a long story.
belőle|pron|out of him, her or it; of it|A2|Kérsz még belőle?|Would you like some more of it?
micsoda|pron|what (emphatic); what a|A2|Micsoda meglepetés!|What a surprise!
néha|adv|sometimes|A1|Néha étteremben ebédelünk.|We sometimes have lunch in a restaurant.
annyira|adv|so; so much|A2|Annyira örülök neked!|I am so glad to see you!
játék|n|game; toy; play|A1|Rakd el a játékaidat!|Put your toys away!
régi|adj|old (of things); former|A1|Ez egy régi fénykép.|This is an old photograph.
utána|adv|afterwards; after him, her or it|A1|Mit csináltatok utána?|What did you do afterwards?
nemzetközi|adj|international|A2|Nemzetközi cégnél dolgozik.|She works for an international company.
közös|adj|common; shared {valakivel}; joint; mutual|B1|Sok közös barátunk van.|We have many friends in common.
különleges|adj|special|B1|Ez különleges nap számomra.|This is a special day for me.
legjobb|adj|best|A1|Ő a legjobb barátom.|He is my best friend.
később|adv|later|A1|Később visszahívom.|I will call you back later.
alszik|v|to sleep; to be asleep|A1|Jól aludtál?|Did you sleep well?
fehér|adj|white|A1|Fehér inget vettem fel.|I put on a white shirt.
főnök|n|boss|A2|Beszélnem kell a főnökkel.|I have to speak to the boss.
láb|n|leg; foot|A1|Elfáradt a lábam.|My legs are tired.
különös|adj|strange; peculiar; particular|B1|Különös álmom volt.|I had a strange dream.
irány|n|direction|A2|Jó irányba megyek?|Am I going in the right direction?
vita|n|debate; argument (a dispute); discussion|B1|Hosszú vita után megegyeztünk.|After a long argument we came to an agreement.
olvas|v|to read|A1|Egy érdekes könyvet olvasok.|I'm reading an interesting book.
indul|v|to set off {valahova/valahonnan}; to depart {valahova/valahonnan}; to leave; to start; to run (in a race or election) {valamin/valamiben/valamiért}|A1|Mikor indul a vonat?|When does the train leave?
igazgató|n|director; head teacher; manager; principal|A2|Az igazgató most tárgyal.|The director is in a meeting now.
honnan|adv|where from; how (do you know)|A1|Honnan származik a családja?|Where does your family come from?
hadd|part|let (me, him, us)|B1|Hadd segítsek!|Let me help!
vagyis|conj|that is; in other words|B1|Holnap, vagyis kedden indulunk.|We leave tomorrow, that is, on Tuesday.
személy|n|person|A2|Négy személyre foglaltam asztalt.|I booked a table for four people.
nagyszerű|adj|great; magnificent|A2|Ez nagyszerű hír!|That is great news!
hiba|n|mistake; fault; error; defect|A2|Csak egy hibát ejtettem.|I made only one mistake.
súlyos|adj|serious (of an illness or problem); heavy; severe|B1|Nem súlyos a sérülés.|The injury is not serious.
bízik|v|to trust {valakiben/valamiben}; to be hopeful of {valamiben}|B1|Bízom benned.|I trust you.
hang|n|voice; sound; note (in music)|A2|Szép hangod van.|You have a lovely voice.
át|prefix|across; over; through|A2|Menjen át a hídon!|Go across the bridge.
foglal|v|to book; to reserve; to occupy|A2|Asztalt foglaltam két főre.|I've booked a table for two.
pénzügyi|adj|financial|B2|A cégnek pénzügyi gondjai vannak.|The company has financial problems.
betegség|n|illness; disease; sickness|A2|Betegség miatt hiányzott.|He was absent because of illness.
elér|v|to reach {valamit/valakit/valahova/valameddig}; to achieve {valamit}; to catch (a train) {valamit}|A2|Elértem az utolsó buszt.|I caught the last bus.
bele|pron|into him, her or it|A2|Tegyél bele egy kis sót!|Put a little salt into it!
központ|n|centre; center; headquarters|A1|A szálloda a központban van.|The hotel is in the centre.
orvos|n|doctor; physician|A1|Orvoshoz kell mennem.|I have to go to the doctor.
áldozat|n|victim; sacrifice|B2|Az árvíznek nem volt áldozata.|The flood claimed no victims.
minket|pron|us (as the object)|A1|Meghívtak minket vacsorára.|They invited us to dinner.
csökken|v|to decrease {valamivel/valamire}; to fall (of a number or amount); to drop|B1|Este csökken a forgalom.|Traffic decreases in the evening.
szinte|adv|almost; practically|B1|Szinte mindent értek.|I understand almost everything.
arról|pron|about that; from that direction|A2|Arról beszéltünk, hogy hova utazzunk.|We talked about where we should travel.
vizsgálat|n|examination (medical); investigation; test|B1|A vizsgálat nem fáj.|The examination does not hurt.
amint|conj|as soon as; as|B1|Felhívlak, amint megérkezem.|I will call you as soon as I arrive.
végül|adv|in the end; finally|A2|Végül otthon maradtunk.|In the end we stayed at home.
ezzel|pron|with this|A2|Ezzel a busszal menjen!|Take this bus.
felelős|adj|responsible {valakiért/valamiért}; in charge {valamiért}|B1|Ki a felelős ezért?|Who is responsible for this?
köz|n|concern (köze van hozzá: to have to do with it); lane; interval; the public|B2|Ehhez semmi közöd.|This is no concern of yours.
ajtó|n|door|A1|Csukd be az ajtót!|Close the door!
vigyáz|v|to take care {valakire/valamire}; to look after {valakire/valamire}; to be careful {valamivel/valakivel}; to watch out|A2|Vigyázz magadra!|Take care of yourself.
iszik|v|to drink|A1|Reggel mindig kávét iszom.|I always drink coffee in the morning.
valóban|adv|indeed; really|B1|A kilátás valóban gyönyörű.|The view is indeed beautiful.
haza|n|homeland; native country|A2|Magyarországot a hazámnak tekintem.|I regard Hungary as my homeland.
rövid|adj|short (in length or time); brief|A1|Tartsunk egy rövid szünetet!|Let's take a short break!
ruha|n|clothes; dress; cloth|A1|Vigyél meleg ruhát!|Take warm clothes!
gép|n|machine; plane; computer|A2|Elromlott a gép.|The machine has broken down.
halott|adj|dead|B1|A regényben a király már halott.|In the novel the king is already dead.
közben|postp|during; while (doing something)|A2|Evés közben ne olvass!|Don't read while eating!
létezik|v|to exist|B1|Ez az utca már nem létezik.|This street no longer exists.
mai|adj|today's; present-day|A2|Hol van a mai újság?|Where is today's paper?
megint|adv|again|A1|Megint esik az eső.|It is raining again.
veszély|n|danger; risk|B1|Elmúlt a veszély.|The danger has passed.
megerősít|v|to confirm {valamit}; to strengthen; to reinforce (a belief) {valakit, valamiben}|B1|Kérem, erősítse meg az időpontot!|Please confirm the appointment.
vélemény|n|opinion; view|A2|Mi a véleményed erről?|What is your opinion of this?
önkormányzat|n|local government; council|B1|Az önkormányzat új óvodát épít.|The council is building a new nursery school.
tenger|n|sea|A1|Magyarországnak nincs tengere.|Hungary has no sea.
visel|v|to wear; to bear|B1|Március tizenötödikén kokárdát viselünk.|On 15 March we wear a cockade.
dal|n|song|A2|Ezt a dalt mindenki ismeri.|Everyone knows this song.
válaszol|v|to answer {valakinek/valamire}; to reply {valakinek/valamire}|A1|Kérem, válaszoljon a kérdésre!|Please answer the question.
egyébként|adv|by the way; otherwise|B1|Egyébként hol dolgozol?|By the way, where do you work?
sokan|num|many people|A2|Sokan vannak ma a piacon.|There are many people at the market today.
utas|n|passenger|A2|Az utasok már beszálltak.|The passengers have already boarded.
szeptember|n|September|A1|Szeptembertől új helyen dolgozom.|From September I am working at a new place.
igazán|adv|really; truly|A2|Ez igazán kedves tőled.|That is really kind of you.
arc|n|face; cheek|A2|Ismerős az arca.|His face is familiar.
miniszter|n|minister (in a government)|B1|A miniszter beszédet mondott a parlamentben.|The minister gave a speech in parliament.
fordít|v|to translate {valamiről/valamiből, valamire}; to turn (something); to spend (time or money) {valamit, valamire}|A2|Angolról magyarra fordítok.|I translate from English into Hungarian.
téged|pron|you (as the object, informal)|A1|Téged kereslek.|It is you I am looking for.
alkalom|n|occasion; opportunity|B1|Két alkalommal jártam ott.|I have been there on two occasions.
méh|n|bee|B1|Megcsípett egy méh.|I have been stung by a bee.
víz|n|water|A1|Igyál sok vizet!|Drink plenty of water!
kezel|v|to treat (for an illness) {valakit, valamivel/valami miatt}; to handle; to operate (a machine); to manage|B1|Melyik orvos kezeli Önt?|Which doctor is treating you?
egyáltalán|adv|at all|A2|Egyáltalán nem vagyok éhes.|I am not hungry at all.
általában|adv|usually; in general|A1|Általában tízkor fekszem le.|I usually go to bed at ten.
telefon|n|telephone; phone|A1|Csörög a telefonod.|Your phone is ringing.
gazdaság|n|economy; farm|B1|Idén lassabban nő a gazdaság.|The economy is growing more slowly this year.
észak|n|north|A2|Északon hidegebb a tél.|Winter is colder in the north.
elmúlt|adj|past; last|B1|Az elmúlt évben sokat tanultam.|I have learnt a lot in the past year.
személyes|adj|personal|B1|Kérem a személyes adatait.|Your personal details, please.
rendelkezik|v|[formal] to possess {valamivel}; [formal] to give orders {valamiről/valami felől}|B2|Rendelkezik érvényes útlevéllel?|Do you hold a valid passport?
hangzik|v|to sound|B1|Ez jól hangzik.|That sounds good.
nyom|n|trace; track; clue|B1|Friss nyomokat láttunk a hóban.|We saw fresh tracks in the snow.
található|adj|to be found; located|B1|A múzeum a főtéren található.|The museum is located in the main square.
angol|adj|English|A1|Az anyanyelvem az angol.|My mother tongue is English.
fordul|v|to turn {valahova}; to turn to (for help) {valakihez}|A2|A sarkon forduljon jobbra!|Turn right at the corner.
autó|n|car|A1|Autóval járok dolgozni.|I go to work by car.
pontosan|adv|exactly; on time|A2|A vonat pontosan érkezett.|The train arrived on time.
mesél|v|to tell (a story) {valakinek, valamit}; to talk about {valakiről/valamiről}|A2|Meséljen a családjáról!|Tell me about your family.
eljárás|n|procedure; proceedings; process|B2|Meddig tart az eljárás?|How long does the procedure take?
gyógyszer|n|medicine; medication; drug|A1|Bevetted a gyógyszert?|Have you taken the medicine?
sötét|adj|dark|A2|Télen korán sötét van.|It is dark early in winter.
öreg|adj|old (of living things)|A1|A kutyánk már öreg.|Our dog is old now.
hatalmas|adj|huge; mighty; enormous|B1|Hatalmas fa áll az udvaron.|A huge tree stands in the yard.
eljön|v|to come (along) {valahova}; to come away {valahonnan}; to come for {valakiért/valamiért}|A2|Eljössz velem moziba?|Will you come to the cinema with me?
esély|n|chance|B1|Adj még egy esélyt!|Give me one more chance!
magam|pron|myself|A2|Jól érzem magam.|I feel well.
király|n|king; [informal] cool (great)|A2|Szent István volt az első magyar király.|Saint Stephen was the first Hungarian king.
hajó|n|ship; boat|A2|Hajóval mentünk Szentendrére.|We went to Szentendre by boat.
miközben|conj|while|B1|Zenét hallgatok, miközben főzök.|I listen to music while I cook.
megöl|v|to kill|B1|A mesében a királyfi megöli a sárkányt.|In the tale the prince kills the dragon.
hiányzik|v|to be missing {valahonnan}; to be missed {valakinek}; to be absent {valahonnan}|A2|Hiányzik a családom.|I miss my family.
védelem|n|protection; defence; defense|B1|Ez az erdő védelem alatt áll.|This forest is under protection.
független|adj|independent {valakitől/valamitől}|B1|Magyarország független állam.|Hungary is an independent state.
határ|n|border; limit; boundary; fields (around a village)|A2|Éjjel léptük át a határt.|We crossed the border at night.
vált|v|to change (money) {valamit, valamire}; to switch {valamire}; to buy (a ticket)|A2|Hol lehet pénzt váltani?|Where can I change money?
ennek|pron|to this; of this|A2|Ennek a háznak nagy kertje van.|This house has a big garden.
valaha|adv|ever; once|B1|Voltál valaha Egerben?|Have you ever been to Eger?
börtön|n|prison; jail|B1|Két évet töltött börtönben.|He spent two years in prison.
fél|num|half; half an hour before (on the clock: fél három is 2.30)|A1|Fél kiló kenyeret kérek.|Half a kilo of bread, please.
száll|v|to fly {valahova}; to get (on or off) {valamire/valamibe/valamiről/valamiből}; to pass to (an heir) {valakire}|B1|A madár az ágra szállt.|The bird flew onto the branch.
jelenlegi|adj|current; present|B1|Mi a jelenlegi lakcíme?|What is your current address?
mögött|postp|behind|A1|A ház mögött van egy kert.|There is a garden behind the house.
forgalom|n|traffic; turnover; circulation|A2|Reggel nagy a forgalom.|Traffic is heavy in the morning.
addig|adv|until then; that far|A2|Addig olvasok egy kicsit.|Until then I will read a little.
hal|n|fish|A1|Karácsonykor halat eszünk.|We eat fish at Christmas.
vizsgál|v|to examine; to investigate|B1|Az orvos éppen egy beteget vizsgál.|The doctor is examining a patient just now.
helyes|adj|correct; right; [informal] nice-looking; [informal] cute|A2|Melyik a helyes válasz?|Which is the correct answer?
ők|pron|they|A1|Ők a szüleim.|They are my parents.
hivatal|n|office (of the state); authority|A2|A hivatal nyolckor nyit.|The office opens at eight.
kiderül|v|to turn out; to come to light {valamiből}; to clear up (of the sky)|B1|Kiderült, hogy rokonok vagyunk.|It turned out that we're related.
kezdődik|v|to begin {valamivel}; to start (of an event)|A1|A film nyolckor kezdődik.|The film begins at eight.
megoldás|n|solution|A2|Találtunk megoldást.|We have found a solution.
javaslat|n|suggestion; proposal|B1|Van egy javaslatom.|I have a suggestion.
szerelem|n|love (romantic)|A2|Ő volt az első szerelmem.|She was my first love.
papír|n|paper; document|A1|Kérek egy lap papírt.|I would like a sheet of paper.
mozgás|n|movement; exercise (physical); motion|B1|A mozgás jót tesz.|Exercise does you good.
péntek|n|Friday|A1|Végre péntek van!|It is Friday at last!
háború|n|war|A2|A háború után Amerikába költöztek.|After the war they moved to America.
tér|n|square (in a town); space; field (respect)|A1|A Hősök terén találkozunk.|We are meeting in Heroes' Square.
hagyományos|adj|traditional|B1|A bejgli hagyományos karácsonyi sütemény.|Bejgli is a traditional Christmas pastry.
magyaráz|v|to explain {valakinek, valamit}|A2|A tanár a nyelvtant magyarázza.|The teacher is explaining the grammar.
darab|n|piece; play (in a theatre)|A1|Hány darabot kér?|How many pieces would you like?
őszinte|adj|honest (frank) {valakivel/valakihez}; sincere|B1|Őszinte leszek veled.|I will be honest with you.
mély|adj|deep; low (of a voice)|A2|Itt mély a víz.|The water is deep here.
kedv|n|mood; inclination|A2|Van kedved sétálni?|Do you feel like a walk?
változik|v|to change (by itself); to become different; to turn into {valamivé}|A2|Sokat változott a város.|The town has changed a lot.
előre|adv|forward; in advance; ahead|A2|Előre kell fizetni?|Do you have to pay in advance?
igazság|n|truth; justice|B1|Mondd el az igazságot!|Tell the truth!
lényeg|n|the point; essence|B1|A lényeg, hogy jól vagy.|The point is that you are well.
hétvége|n|weekend|A1|Mit csinálsz a hétvégén?|What are you doing at the weekend?
furcsa|adj|strange; odd; weird|A2|Furcsa zajt hallok.|I can hear a strange noise.
hivatalos|adj|official; formal; [formal] invited {valahova}|B1|Az ország hivatalos nyelve a magyar.|The country's official language is Hungarian.
elé|postp|to in front of; in front of (of going there)|A2|A taxi a ház elé állt.|The taxi pulled up in front of the house.
édes|adj|sweet; dear; cute|A1|Ez a dinnye nagyon édes.|This melon is very sweet.
bizonyít|v|to prove {valamit, valamivel}|B1|Ez semmit sem bizonyít.|This proves nothing.
kórház|n|hospital|A1|Három napig voltam kórházban.|I was in hospital for three days.
olcsó|adj|cheap; inexpensive|A1|A piacon olcsó a zöldség.|Vegetables are cheap at the market.
szerencse|n|luck; fortune|A2|Szerencsénk volt az idővel.|We were lucky with the weather.
bárki|pron|anyone; anybody; whoever|A2|Ez bárkivel megtörténhet.|This can happen to anyone.
visszatér|v|to return {valahova/valahonnan}; to come back {valahova/valahonnan}|B1|Tavasszal visszatérnek a gólyák.|The storks return in spring.
érzés|n|feeling|A2|Jó érzés itthon lenni.|It is a good feeling to be home.
ismét|adv|again; once more|B1|Örülök, hogy ismét találkozunk.|I am glad that we meet again.
megye|n|county|A2|Melyik megyében született a nagyapja?|In which county was your grandfather born?
azután|adv|after that; then|A2|Előbb tanulunk, azután játszunk.|First we study, and after that we play.
ég|n|sky; heaven|A2|Egy felhő sincs az égen.|There is not a cloud in the sky.
tessék|interj|here you are; go ahead; pardon?; come in; hello (answering the phone)|A1|Tessék, itt az útlevelem.|Here you are, here is my passport.
vásárol|v|to shop; to buy {valakitől, valamit}|A1|Szombaton a piacon vásárolunk.|On Saturday we shop at the market.
feladat|n|task; exercise (in a book); job (duty)|A2|Megoldottam a feladatot.|I have done the exercise.
tanul|v|to learn {valamit/-ni/valakitől/valamiből}; to study {valamit}; to train as {valaminek}|A1|Az egyetemen jogot tanulok.|I study law at university.
közösség|n|community|B1|Városunkban nagy magyar közösség él.|A large Hungarian community lives in our town.
test|n|body|A2|Az egész testem fáj.|My whole body aches.
körülbelül|adv|about (roughly); approximately|A2|Körülbelül egy óra az út.|The journey takes about an hour.
lakik|v|to live (somewhere) {valahol}; to reside {valahol}|A1|A szüleim Szegeden laknak.|My parents live in Szeged.
attól|pron|from that|B1|Attól félek, hogy elkésünk.|I am afraid that we will be late.
elő|prefix|out; forth; forward|B1|Vegye elő az útlevelét!|Take out your passport.
természetes|adj|natural|B1|Természetes, hogy segítek.|It is only natural that I help.
eleje|n|the beginning of; the front of|A2|A hónap elején kapok fizetést.|I get paid at the beginning of the month.
hazudik|v|to tell a lie {valakinek}; to lie (say what is false) {valakinek}|B1|Ne hazudj nekem!|Don't lie to me.
felhív|v|to phone {valakit}; to ring up; to call (on the phone); to draw (attention) {valamit, valamire}|A1|Este felhívlak.|I'll phone you this evening.
nemcsak|conj|not only|A2|Nemcsak szép, hanem olcsó is.|It is not only pretty but also cheap.
part|n|shore; bank (of a river); coast; beach|A2|A parton napozunk.|We are sunbathing on the shore.
állapot|n|state (condition); condition; status|B1|Jó állapotban van az autó.|The car is in good condition.
nyolc|num|eight|A1|Napi nyolc órát dolgozom.|I work eight hours a day.
asszony|n|woman (married or older); madam; [informal] wife|A2|Egy kedves asszony útba igazított.|A kind woman gave me directions.
fal|n|wall|A1|Fehérre festettük a falat.|We painted the wall white.
közül|postp|from among; out of|B1|A három közül ez a legjobb.|Out of the three, this is the best.
annak|pron|to that; of that|A2|Annak a fiúnak add oda!|Give it to that boy.
remény|n|hope|B1|Van még remény.|There is still hope.
támogatás|n|support; subsidy; grant|B1|Köszönöm a családom támogatását.|I am thankful for my family's support.
előbb|adv|earlier; first; a moment ago|A2|Előbb moss kezet!|Wash your hands first!
titok|n|secret|B1|Tudsz titkot tartani?|Can you keep a secret?
verseny|n|competition; race; contest|A2|Második lett a versenyen.|She came second in the competition.
kutató|n|researcher|B2|A kutatók új gyógyszeren dolgoznak.|The researchers are working on a new medicine.
francia|adj|French|A1|A férjem francia.|My husband is French.
különösen|adv|especially; particularly; strangely|B1|Különösen a halászlét szeretem.|I especially like fish soup.
jelentős|adj|significant; considerable|B2|Jelentős összeget költöttünk a házra.|We spent a significant sum on the house.
megment|v|to save {valakit, valamitől}; to rescue (successfully)|B1|Az orvos megmentette az életét.|The doctor saved her life.
parlament|n|parliament|A2|A Parlament a Duna partján áll.|The Parliament stands on the bank of the Danube.
szövetség|n|alliance; federation; association|B2|A két ország szövetséget kötött.|The two countries formed an alliance.
hamarosan|adv|soon; shortly|A2|Hamarosan megérkezünk.|We will arrive shortly.
húz|v|to pull; to draw (a line or a card); to put on (shoes or gloves)|A2|Két ló húzza a kocsit.|Two horses are pulling the cart.
eltűnik|v|to disappear {valahonnan}; to vanish; to go missing|B1|Eltűnt a pénztárcám.|My wallet has disappeared.
díj|n|fee; prize; award; charge|A2|Mennyi a tanfolyam díja?|How much is the course fee?
egyedül|adv|alone; by oneself; only|A1|Egyedül élek.|I live alone.
számol|v|to count; to calculate; to reckon with {valamivel/valakivel}|A2|A kisfiam már tízig számol.|My little boy can already count to ten.
szülő|n|parent|A1|A szüleim nyugdíjasok.|My parents are pensioners.
múlt|adj|last (week, month or year); past|A1|Múlt héten beteg voltam.|I was ill last week.
s|conj|and (short form of és)|B2|Leült, s olvasni kezdett.|He sat down and began to read.
sofőr|n|driver|A2|A sofőrnél is lehet jegyet venni.|You can also buy a ticket from the driver.
álom|n|dream; sleep|A2|Régi álmom teljesült.|An old dream of mine has come true.
emelkedik|v|to rise; to go up (by or to an amount) {valamivel/valamire}; to increase|B1|Emelkednek az árak.|Prices are rising.
függ|v|to depend {valakitől/valamitől}; to hang {valahol}|B1|Ez az időjárástól függ.|It depends on the weather.
testvér|n|sibling; brother or sister; brother; sister|A1|Nincs testvérem.|I have no brothers or sisters.
hajlandó|adj|willing {-ni/valamire}|B1|Hajlandó vagyok várni.|I am willing to wait.
rájön|v|to realise {valamire}; to figure out {valamire}; to realize {valamire}|B1|Rájöttem a megoldásra.|I've figured out the solution.
megmond|v|to tell {valakinek, valamit}; to say|A2|Meg tudná mondani, hány óra van?|Could you tell me what time it is?
béke|n|peace|A2|Békében szeretnénk élni.|We would like to live in peace.
közvetlen|adj|direct; informal in manner {valakivel}; immediate|B1|Van közvetlen járat Debrecenbe?|Is there a direct service to Debrecen?
osztály|n|class; year (at school); department; grade (at school); ward (in a hospital)|A2|A fiam harmadik osztályba jár.|My son is in his third year at school.
megnéz|v|to have a look at; to watch; to go and see|A1|Megnéztük a budai várat.|We went to see Buda Castle.
bír|v|to bear {valamit}; to be able to {-ni}; [informal] to like {valakit/valamit}; [formal] to possess {valamivel}|B1|Nem bírom a meleget.|I can't stand the heat.
következik|v|to come next; to follow (as a result) {valamiből}|B1|Ki következik?|Who's next?
folyik|v|to flow {valahova/valahonnan}; to be in progress; to leak; to run (of a nose or tap)|A2|A Duna a Fekete-tengerbe folyik.|The Danube flows into the Black Sea.
diák|n|student; pupil|A1|Húsz diák jár az osztályba.|There are twenty pupils in the class.
gyorsan|adv|quickly; fast|A1|Túl gyorsan beszélsz.|You speak too fast.
főváros|n|capital city; capital|A1|Magyarország fővárosa Budapest.|The capital of Hungary is Budapest.
elhagy|v|to leave (a place or person); to abandon; to mislay; to leave out|B1|A nagyszüleim fiatalon hagyták el az országot.|My grandparents left the country when they were young.
utazik|v|to travel {valahova/valamivel}|A1|Vonattal utazunk Pécsre.|We're travelling to Pécs by train.
részlet|n|detail; instalment; installment; excerpt|B1|A részleteket később megírom.|I will send the details later.
augusztus|n|August|A1|Augusztus huszadikán tűzijáték van.|There are fireworks on the twentieth of August.
nekünk|pron|to us; for us|A1|Tudna segíteni nekünk?|Could you help us?
megtud|v|to find out {valamit, valakitől/valamiből/valakiről/valamiről}; to learn (a piece of news)|A2|Tegnap tudtam meg a hírt.|I learnt the news yesterday.
születik|v|to be born|A1|A nagyapám Kolozsváron született.|My grandfather was born in Kolozsvár (Cluj).
foglalkozik|v|to deal with {valakivel/valamivel}; to do for a living {valamivel}|A2|Ön mivel foglalkozik?|What do you do for a living?
tárgyalás|n|negotiation; trial; meeting (in business); hearing|B2|A tárgyalás három óráig tartott.|The negotiation lasted three hours.
elvisz|v|to take away; to give a lift {valakit, valahova}; to take (somewhere); to give a ride|A2|Elviszlek a repülőtérre.|I'll give you a lift to the airport.
bizonyíték|n|evidence; proof|B2|Erre nincs bizonyíték.|There is no evidence for this.
ugyanakkor|adv|at the same time; however|B2|Ugyanakkor érkeztünk, mint ők.|We arrived at the same time as they did.
fogalom|n|concept; notion; idea (fogalmam sincs: I have no idea)|B1|Fogalmam sincs.|I have no idea.
magad|pron|yourself|A2|Ezt te magad mondtad.|You said this yourself.
sőt|conj|what is more; in fact|B1|Jól beszél, sőt írni is tud magyarul.|He speaks Hungarian well; in fact he can write it too.
srác|n|[informal] guy; [informal] lad; [informal] kid|B1|Ki az a magas srác?|Who is that tall guy?
találkozó|n|meeting; appointment; reunion|A2|Elmarad a mai találkozó.|Today's meeting is cancelled.
bejelent|v|to announce; to register (an address); to report|B1|Be kell jelentenem az új lakcímemet.|I have to register my new address.
újságíró|n|journalist|A2|Az újságíró sok kérdést tett fel.|The journalist asked a lot of questions.
hatóság|n|authority (official body)|B2|A hatóság megvizsgálja a kérelmet.|The authority examines the application.
kemény|adj|hard (not soft); tough {valakivel/valakihez/valakivel szemben}; harsh|A2|Kemény ez az ágy.|This bed is hard.
megmutat|v|to show {valakinek, valamit}; to point out|A2|Megmutatom neked a várost.|I'll show you the town.
turista|n|tourist; hiker|A1|Nyáron sok a turista Budapesten.|There are many tourists in Budapest in summer.
üzenet|n|message|A2|Hagyhatok üzenetet?|May I leave a message?
épület|n|building|A1|Mi ez a szép épület?|What is this beautiful building?
szél|n|wind|A1|Erős szél fúj.|A strong wind is blowing.
előny|n|advantage; benefit; lead (in a race)|B1|A nyelvtudás nagy előny.|Knowing languages is a great advantage.
megjelenik|v|to appear {valahol}; to be published; to turn up|B1|Személyesen kell megjelennie.|You have to appear in person.
végre|adv|at last; finally|A2|Végre süt a nap!|The sun is shining at last!
író|n|writer; author|A2|Jókai Mór híres magyar író.|Mór Jókai is a famous Hungarian writer.
épp|adv|just; right now|A2|Épp most akartalak hívni.|I was just about to call you.
ebben|pron|in this|A2|Ebben az utcában lakom.|I live in this street.
széles|adj|wide; broad|A2|A Duna itt nagyon széles.|The Danube is very wide here.
színész|n|actor|A2|Ismered ezt a színészt?|Do you know this actor?
újság|n|newspaper; news (mi újság: what's new)|A1|Az újságban olvastam.|I read it in the newspaper.
környék|n|neighbourhood; surroundings; neighborhood; area|A2|Van posta a környéken?|Is there a post office in the neighbourhood?
október|n|October|A1|Októberben már hűvös van.|It is already cool in October.
úgyhogy|conj|so; and so|A2|Elfogyott a tej, úgyhogy boltba megyek.|The milk has run out, so I am going to the shop.
katona|n|soldier|A2|A dédapám katona volt a háborúban.|My great-grandfather was a soldier in the war.
értem|pron|for me (for my sake, or to fetch me)|A2|Értem tudsz jönni az állomásra?|Can you come to the station for me?
azzal|pron|with that|A2|Azzal a tollal írj!|Write with that pen.
szolgál|v|to serve; to be used for {valamire}; to serve as {valamiként}; [formal] to provide {valamivel}|B2|Mivel szolgálhatok?|How can I help you?
megkap|v|to receive {valamit, valakitől}; to get (what is due); to catch (an illness)|A2|Megkaptam az állampolgárságot.|I've been granted citizenship.
ja|interj|[informal] yeah; [informal] oh, I see|A2|Ja, most már értem!|Oh, now I understand!
hova|adv|where to; where (of going there)|A1|Hova mész a hétvégén?|Where are you going at the weekend?
elfogad|v|to accept {valakitől, valamit}; to pass (a law)|A2|Elfogadták a kérelmemet.|They accepted my application.
nemzet|n|nation|B1|Ezen a napon az egész nemzet ünnepel.|On this day the whole nation celebrates.
érdekes|adj|interesting|A1|Érdekes könyvet olvasok.|I am reading an interesting book.
gondolat|n|thought; idea|B1|Érdekes gondolat.|That is an interesting thought.
szervezet|n|organisation; organism; organization; body (as a living system)|B1|Egy nemzetközi szervezetnél dolgozom.|I work for an international organisation.
szintén|adv|also; likewise|A2|A feleségem szintén mérnök.|My wife is also an engineer.
harmadik|num|third|A1|A harmadik megállónál szálljon le!|Get off at the third stop.
szavaz|v|to vote {valakire/valamire/valamiről/valami mellett/valami ellen}|B1|Kire szavaztál?|Who did you vote for?
fut|v|to run|A1|Reggelente öt kilométert futok.|I run five kilometres every morning.
délután|n|afternoon; in the afternoon|A1|Ráérsz ma délután?|Are you free this afternoon?
virtuális|adj|virtual|B2|Virtuális sétát tettünk a múzeumban.|We took a virtual tour of the museum.
bíró|n|judge; referee|B1|A bíró meghallgatta a tanúkat.|The judge heard the witnesses.
hová|adv|where to; where (of going there)|A1|Hová tetted a kulcsot?|Where did you put the key?
elkezd|v|to start {valamit/-ni}; to begin (something) {valamit/-ni}|A2|Elkezdtem magyarul tanulni.|I've started learning Hungarian.
tény|n|fact|B1|Ez tény, nem vélemény.|This is a fact, not an opinion.
gyönyörű|adj|gorgeous; beautiful|A2|Gyönyörű a kertetek.|Your garden is gorgeous.
követő|adj|following; subsequent|B2|Az esküvőt követő napon elutaztunk.|We left on the day following the wedding.
követő|n|follower|B2|Az énekesnek sok követője van.|The singer has many followers.
kezdet|n|beginning; start|B1|Minden kezdet nehéz.|Every beginning is hard.
siker|n|success|A2|Sok sikert a vizsgához!|Good luck with the exam!
száz|num|hundred|A1|Száz forint hiányzik.|A hundred forints are missing.
főleg|adv|mainly; especially|A2|Főleg regényeket olvasok.|I mainly read novels.
ellenőriz|v|to check; to inspect; to verify|B1|A kalauz ellenőrzi a jegyeket.|The conductor checks the tickets.
erről|pron|about this; from this direction|A2|Erről még nem hallottam.|I have not heard about this yet.
félelem|n|fear|B1|Legyőzte a félelmét.|She overcame her fear.
friss|adj|fresh; recent|A1|Friss még a kenyér.|The bread is still fresh.
lélek|n|soul; spirit|B1|Egy lélek sem volt az utcán.|There was not a soul in the street.
imád|v|to adore {valakit/valamit}; to worship; to love (doing) {-ni}|A2|Imádom a palacsintát.|I adore pancakes.
művész|n|artist|B1|Sok művész él Szentendrén.|Many artists live in Szentendre.
lévő|adj|being; located|B2|Az asztalon lévő könyv az enyém.|The book that is on the table is mine.
alakul|v|to take shape; to be formed; to turn out; to turn into {valamivé}|B1|Minden jól alakult.|Everything turned out well.
utóbbi|adj|the latter; recent|B2|Az utóbbi időben rosszul alszom.|I have been sleeping badly in recent times.
szolgáltatás|n|service|B1|Ez a szolgáltatás ingyenes.|This service is free.
vajon|part|I wonder|B1|Vajon hol lehet a kulcsom?|Where can my key be, I wonder?
öl|v|to kill; to slay; to sink (time or money) {valamit, valamibe}|B1|A farkas csak akkor öl, ha éhes.|The wolf kills only when it is hungry.
méret|n|size|A2|Van ebből nagyobb méret?|Do you have this in a bigger size?
melyik|pron|which; which one|A1|Melyik busz megy a központba?|Which bus goes to the centre?
munkahely|n|workplace; job|A1|Közel van a munkahelyem.|My workplace is nearby.
éjjel|adv|at night|A1|Éjjel rosszul aludtam.|I slept badly in the night.
mely|pron|[formal] which|B2|Ez az a ház, melyben a költő született.|This is the house in which the poet was born.
sokáig|adv|for a long time|A2|Vasárnap sokáig alszom.|I sleep late on Sundays.
másodperc|n|second (of time)|A2|Várjon néhány másodpercet!|Wait a few seconds.
meglát|v|to catch sight of; to see; to spot|A2|Majd meglátjuk.|We'll see.
iránt|postp|towards; for (of feelings, interest)|B1|Érdeklődöm a történelem iránt.|I am interested in history.
emel|v|to lift; to raise; to increase {valamit, valamivel/valamire}; to erect|B1|Ne emelj nehezet!|Don't lift anything heavy.
ugyan|part|admittedly; come now; although|B2|Drága ugyan, de nagyon jó.|Admittedly it is expensive, but it is very good.
hirtelen|adv|suddenly|A2|Hirtelen megállt a busz.|The bus stopped suddenly.
helyi|adj|local|A2|A helyi piacon vásárolok.|I shop at the local market.
viselkedik|v|to behave {valakivel/valakivel szemben}|B1|A gyerekek jól viselkedtek.|The children behaved well.
változás|n|change|B1|Nincs változás a menetrendben.|There is no change in the timetable.
különböző|adj|different {valamitől/valakitől}; various|B1|Különböző országokból jöttünk.|We come from different countries.
szerepel|v|to appear {valahol}; to perform {valahol}; to be listed {valahol}|B1|A nevem nem szerepel a listán.|My name isn't on the list.
kapcsolatos|adj|related {valakivel/valamivel}; connected {valakivel/valamivel}|B2|Van egy munkával kapcsolatos kérdésem.|I have a question related to work.
külföld|n|foreign countries; abroad|A2|A fiam külföldön dolgozik.|My son works abroad.
visszajön|v|to come back {valahonnan/valahova}|A1|Mindjárt visszajövök.|I'll be right back.
állat|n|animal|A1|A gyerekek szeretik az állatokat.|Children like animals.
gondolkodik|v|to think (use one's mind) {valamin/valamiről}; to ponder {valamin}|A2|Min gondolkodsz?|What are you thinking about?
engedély|n|permit; permission; licence; license|B1|Ehhez engedély kell.|You need a permit for this.
szervez|v|to organise; to organize; to arrange|B1|Kirándulást szervezünk.|We're organising a trip.
képvisel|v|to represent|B2|A nagykövet képviseli az országot.|The ambassador represents the country.
gyenge|adj|weak; poor (at something) {valamiben/valamiből}; gentle|A2|Még gyenge vagyok az influenza után.|I am still weak after the flu.
sors|n|fate; destiny|B1|Nehéz sorsa volt a családnak.|The family had a hard fate.
elfelejt|v|to forget {valakit/valamit/-ni}|A2|Elfelejtettem a nevét.|I've forgotten her name.
természetesen|adv|naturally; of course|A1|Természetesen hozhatod a kutyát is.|Of course you can bring the dog too.
lakás|n|flat; apartment; home|A1|Kétszobás lakást bérelek.|I rent a two-room flat.
mióta|adv|since when; for how long|A1|Mióta tanul magyarul?|How long have you been learning Hungarian?
bármilyen|pron|any kind of; however|B1|Bármilyen munkát elvállalok.|I will take on any kind of work.
beteg|adj|ill; sick|A1|A fiam beteg, lázas.|My son is ill; he has a temperature.
szerződés|n|contract; treaty|B1|Aláírtuk a szerződést.|We signed the contract.
véd|v|to protect {valakitől/valamitől/valami ellen/valaki ellen}; to defend; to keep goal|B1|A kalap véd a naptól.|A hat protects you from the sun.
csodálatos|adj|wonderful; amazing; miraculous|A2|Csodálatos hetet töltöttünk Tihanyban.|We spent a wonderful week in Tihany.
köszi|interj|[informal] thanks|A1|Köszi, ez jólesett!|Thanks, that was nice!
mérték|n|measure; extent; degree; moderation|B2|Az árak jelentős mértékben nőttek.|Prices have risen to a considerable extent.
nemzeti|adj|national|A2|Három nemzeti ünnepünk van.|We have three national holidays.
vicces|adj|funny|A2|Vicces történetet mesélt.|He told a funny story.
képest|postp|compared with (with -hoz/-hez/-höz)|B1|Tegnaphoz képest meleg van.|It is warm compared with yesterday.
tisztelet|n|respect; honour; honor|B1|Tisztelettel beszél a szüleiről.|He speaks of his parents with respect.
kongresszus|n|congress|B2|Orvosi kongresszust tartanak a városban.|A medical congress is being held in the city.
csomag|n|parcel; luggage; packet; package; baggage|A2|Csomagja érkezett.|A parcel has come for you.
szabály|n|rule; regulation|A2|Minden szabály alól van kivétel.|There is an exception to every rule.
módszer|n|method|B1|Ez a módszer nekem bevált.|This method has worked for me.
siet|v|to hurry {valahova/valamivel}; to be in a hurry; to be fast (of a clock)|A1|Hová sietsz?|Where are you hurrying to?
óvatos|adj|careful {valakivel/valamivel}; cautious|B1|Légy óvatos, csúszik az út!|Be careful, the road is slippery!
idén|adv|this year|A2|Idén leszek negyvenéves.|I will be forty this year.
büszke|adj|proud {valakire/valamire}|A2|Büszke vagyok a gyökereimre.|I am proud of my roots.
tanács|n|advice; council|A2|Tanácsot szeretnék kérni.|I would like to ask for advice.
kínál|v|to offer (food or goods) {valakit, valamivel}; to offer (a chance or price) {valakinek, valamit}|B1|Süteménnyel kínálom a vendégeket.|I offer the guests some cake.
válasz|n|answer; reply|A1|Még nem kaptam választ.|I have not had an answer yet.
ágy|n|bed|A1|A beteg ágyban fekszik.|The patient is lying in bed.
fél|n|half; party (to a dispute or contract); side|A2|Kéred az alma felét?|Would you like half of the apple?
`;
