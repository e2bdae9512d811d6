export default `
alkotmányos alapismeretek|nphr|basic knowledge of the constitution (a citizenship exam)
állampolgársági eskü|nphr|oath of citizenship
állandó lakcím|nphr|permanent address
általános iskola|nphr|primary school; elementary school
anyák napja|nphr|Mother's Day
anyakönyvi hivatal|nphr|register office; registry office
bocsánatot kér|vphr|to apologise {valakitől, valamiért}
büntetlen előélet|nphr|clean criminal record
családi ház|nphr|detached house; single-family house
egyes szám|nphr|singular
esküt tesz|vphr|to take an oath
eszébe jut|vphr|to come to mind; to occur to someone {valakinek}
feleségül vesz|vphr|to marry (a woman) {valakit}
felszólító mód|nphr|imperative
feltételes mód|nphr|conditional
férjhez megy|vphr|to get married (of a woman) {valakihez}
figyelembe vesz|vphr|to take into account {valamit}
fogat mos|vphr|to brush one's teeth
főnévi igenév|nphr|infinitive
hatályba lép|vphr|to come into force
házassági név|nphr|married name
házasságot köt|vphr|to marry {valakivel}; to contract a marriage {valakivel}
házi feladat|nphr|homework
helyet foglal|vphr|to take a seat
hiteles másolat|nphr|certified copy
honosítási kérelem|nphr|application for naturalisation
igaza van|vphr|to be right
igénybe vesz|vphr|to make use of {valamit}; to take (time) {valamit}
jelen idő|nphr|present tense
jól érzi magát|vphr|to feel well; to have a good time
jövő idő|nphr|future tense
kertes ház|nphr|house with a garden
leánykori név|nphr|maiden name
lehetővé tesz|vphr|to make possible {valamit}
múlt idő|nphr|past tense
munkaszüneti nap|nphr|public holiday; day off work
nyugdíjba megy|vphr|to retire
országgyűlési képviselő|nphr|member of parliament
örökbe fogad|vphr|to adopt {valakit}
rántott hús|nphr|breaded fried cutlet
rendet rak|vphr|to tidy up
részt vesz|vphr|to take part {valamiben/valamin}
sorban áll|vphr|to queue {valamiért}
szüksége van|vphr|to need {valakire/valamire}
születési dátum|nphr|date of birth
tartózkodási hely|nphr|place of stay; temporary address
tiszteletbeli konzul|nphr|honorary consul
többes szám|nphr|plural
töltött káposzta|nphr|stuffed cabbage
tudomásul vesz|vphr|to acknowledge {valamit}; to take note of {valamit}
véget ér|vphr|to come to an end
kedve van|vphr|to feel like {valamihez/-ni}|A2|Nincs kedvem főzni.|I do not feel like cooking.
ideje van|vphr|to have time {valamire/-ni}|A2|Ma nincs időm olvasni.|I have no time to read today.
szerencséje van|vphr|to be lucky|A2|Szerencsénk volt az idővel.|We were lucky with the weather.
melege van|vphr|to feel hot|A2|Melegem van ebben a kabátban.|I am hot in this coat.
dolga van|vphr|to have things to do; to be busy|A2|Délután sok dolgom van.|I have a lot to do in the afternoon.
joga van|vphr|to have the right {valamihez/-ni}|B1|Mindenkinek joga van a pihenéshez.|Everyone has the right to rest.
elege van|vphr|to be fed up {valakiből/valamiből}|B1|Elegem van az esőből.|I am fed up with the rain.
láza van|vphr|to have a temperature; to have a fever|A2|A kisfiúnak láza van.|The little boy has a temperature.
honvágya van|vphr|to be homesick
értelme van|vphr|to make sense {valaminek}; to be worth doing {valaminek}
köze van|vphr|to have something to do with {valakihez/valamihez}
lehetősége van|vphr|to have the opportunity {valamire/-ni}
alkalma van|vphr|to have the chance {valamire/-ni}
oka van|vphr|to have reason {valamire/-ni}
baja van|vphr|to have something wrong with one; to have a problem {valakivel/valamivel}
gondja van|vphr|to have trouble {valakivel/valamivel}; to look after {valakire/valamire}
jó kedve van|vphr|to be in a good mood
rossz kedve van|vphr|to be in a bad mood
hányingere van|vphr|to feel sick; to feel nauseous
fogalma sincs|vphr|to have no idea {valamiről}
szó van|vphr|to be the matter in question {valakiről/valamiről}
rendben van|vphr|to be all right; to be in order|A1|Minden rendben van.|Everything is all right.
tisztában van|vphr|to be well aware {valamivel}
jelen van|vphr|to be present {valahol}
kész van|vphr|to be ready; to be finished {valamivel}
ébren van|vphr|to be awake
életben van|vphr|to be alive
úton van|vphr|to be on the way
útban van|vphr|to be in the way
bajban van|vphr|to be in trouble
jóban van|vphr|to be on good terms {valakivel}
rosszul van|vphr|to feel ill; to feel sick
jól van|vphr|to be well; to be all right|A1|Köszönöm, jól vagyok.|Thank you, I am well.
nyitva van|vphr|to be open|A1|A bolt hatig van nyitva.|The shop is open until six.
zárva van|vphr|to be closed|A1|Vasárnap a posta zárva van.|The post office is closed on Sunday.
érvényben van|vphr|to be in force; to be valid
folyamatban van|vphr|to be in progress
hatással van|vphr|to have an effect {valakire/valamire}
kapcsolatban áll|vphr|to be in contact {valakivel}; to be connected {valamivel}
szabadságon van|vphr|to be on leave; to be on holiday; to be on vacation
nyugdíjban van|vphr|to be retired
vége van|vphr|to be over {valaminek}|A2|Vége van az órának.|The lesson is over.
hasznát veszi|vphr|to make use of {valaminek}
észben tart|vphr|to keep in mind {valamit}
szem előtt tart|vphr|to bear in mind {valamit}
titokban tart|vphr|to keep secret {valamit}
tiszteletben tart|vphr|to respect {valamit}
kapcsolatot tart|vphr|to keep in touch {valakivel}
rendet tart|vphr|to keep things tidy; to keep order
lépést tart|vphr|to keep pace {valakivel/valamivel}
szünetet tart|vphr|to take a break
előadást tart|vphr|to give a talk; to give a lecture
beszédet mond|vphr|to give a speech
igazat mond|vphr|to tell the truth
igent mond|vphr|to say yes {valamire}
nemet mond|vphr|to say no {valamire}
köszönetet mond|vphr|to give thanks {valakinek}
csődöt mond|vphr|to fail completely
búcsút vesz|vphr|to take one's leave {valakitől}
búcsút int|vphr|to wave goodbye {valakinek}
levegőt vesz|vphr|to take a breath
komolyan vesz|vphr|to take seriously {valakit/valamit}
számításba vesz|vphr|to take into account {valamit}
nyilvántartásba vesz|vphr|[formal] to register {valakit/valamit}
őrizetbe vesz|vphr|to take into custody {valakit}
kézbe vesz|vphr|to take in hand {valamit}
birtokba vesz|vphr|to take possession of {valamit}
kezdetét veszi|vphr|[formal] to commence
rossz néven vesz|vphr|to take amiss {valamit}
szemügyre vesz|vphr|to take a close look at {valakit/valamit}
célba vesz|vphr|to take aim at {valakit/valamit}
elégtételt vesz|vphr|to get satisfaction for a wrong
eleget tesz|vphr|to comply {valaminek}; to fulfil {valaminek}
szert tesz|vphr|to acquire {valamire}
rendbe tesz|vphr|to tidy up {valamit}; to put right {valamit}
panaszt tesz|vphr|to make a complaint {valaki ellen/valami miatt}
feljelentést tesz|vphr|to report a crime {valaki ellen}
vallomást tesz|vphr|to testify; to make a confession
nyilatkozatot tesz|vphr|to make a declaration
fogadalmat tesz|vphr|to take a vow; to take a pledge
javaslatot tesz|vphr|to make a proposal {valamire}
ajánlatot tesz|vphr|to make an offer {valakinek}
ígéretet tesz|vphr|to make a promise {valamire}
kísérletet tesz|vphr|to make an attempt {valamire}
látogatást tesz|vphr|[formal] to pay a visit {valakinél/valahol}
különbséget tesz|vphr|to make a distinction {valami között}
szívességet tesz|vphr|to do a favour {valakinek}; to do a favor {valakinek}
vizsgát tesz|vphr|to take an exam {valamiből}; to pass an exam {valamiből}
jót tesz|vphr|to do good {valakinek/valaminek}
kárt tesz|vphr|to do damage {valamiben}
szóvá tesz|vphr|to bring up (a complaint) {valamit}
próbára tesz|vphr|to put to the test {valakit/valamit}
említést tesz|vphr|[formal] to make mention {valakiről/valamiről}
döntést hoz|vphr|to make a decision
ítéletet hoz|vphr|to pass judgement
rendbe hoz|vphr|to repair {valamit}; to put right {valamit}
szóba hoz|vphr|to bring up (a subject) {valamit}
zavarba hoz|vphr|to embarrass {valakit}
világra hoz|vphr|to give birth to {valakit}
nyilvánosságra hoz|vphr|to make public {valamit}
áldozatot hoz|vphr|to make a sacrifice {valakiért/valamiért}
szerencsét hoz|vphr|to bring luck {valakinek}
tudomására hoz|vphr|[formal] to inform; [formal] to bring to someone's attention
forgalomba hoz|vphr|to put on the market {valamit}; to put into circulation {valamit}
rendbe jön|vphr|to get better; to turn out all right
zavarba jön|vphr|to become embarrassed
világra jön|vphr|to be born
szóba jön|vphr|to come into question; to come up (in talk)
divatba jön|vphr|to come into fashion
jól jön|vphr|to come in handy {valakinek}
szóba kerül|vphr|to come up (in talk)
sor kerül|vphr|to take place {valamire}
sorra kerül|vphr|to have one's turn
bajba kerül|vphr|to get into trouble
kórházba kerül|vphr|to be taken to hospital
börtönbe kerül|vphr|to go to prison
hatalomra kerül|vphr|to come to power
fogságba esik|vphr|to be taken prisoner
teherbe esik|vphr|to become pregnant
pánikba esik|vphr|to panic
nehezére esik|vphr|to be hard for someone {-ni}
áldozatul esik|vphr|to fall victim {valakinek/valaminek}
szó esik|vphr|to be mentioned {valakiről/valamiről}
rosszulesik|v|to hurt someone's feelings {valakinek}
tanácsot ad|vphr|to give advice {valakinek}
választ ad|vphr|to give an answer {valamire}
igazat ad|vphr|to agree that someone is right {valakinek}
hálát ad|vphr|to give thanks {valakinek, valamiért}
életet ad|vphr|to give birth {valakinek}
hírt ad|vphr|to send news {valakiről/valamiről}
hangot ad|vphr|to give voice {valaminek}
helyt ad|vphr|[formal] to grant (a request or appeal) {valaminek}
otthont ad|vphr|to host {valaminek}; to give a home {valakinek}
bérbe ad|vphr|to let (a property) {valamit}; to rent out {valamit}
postára ad|vphr|to post {valamit}; to mail {valamit}
tudtára ad|vphr|to let someone know {valakinek, valamit}
okot ad|vphr|to give cause {valamire}
számot ad|vphr|to give an account {valamiről}
elsőbbséget ad|vphr|to give way {valakinek}; to yield {valakinek}
elnézést kér|vphr|to apologise {valakitől}; to apologize {valakitől}|A2|Elnézést kérek a késésért.|I apologise for being late.
időpontot kér|vphr|to ask for an appointment|A2|Telefonon kértem időpontot.|I asked for an appointment by phone.
időpontot foglal|vphr|to book an appointment
asztalt foglal|vphr|to book a table
szobát foglal|vphr|to book a room
állást foglal|vphr|to take a position (on a question)
magában foglal|vphr|to include {valamit}
segítséget kér|vphr|to ask for help {valakitől}
tanácsot kér|vphr|to ask for advice {valakitől}
engedélyt kér|vphr|to ask permission {valakitől}
szót fogad|vphr|to obey {valakinek}
örökbe ad|vphr|to give up for adoption {valakit}
kezet fog|vphr|to shake hands {valakivel}
kezet mos|vphr|to wash one's hands
hajat mos|vphr|to wash one's hair
életbe lép|vphr|to come into force
érvénybe lép|vphr|to become valid; to take effect
kapcsolatba lép|vphr|to get in touch {valakivel}
hatalomra jut|vphr|to come to power
szóhoz jut|vphr|to get a word in
tudomására jut|vphr|to come to someone's knowledge
eszébe juttat|vphr|to remind someone of {valakinek, valamit}
rendelkezésre áll|vphr|to be available
rendelkezésére áll|vphr|to be at someone's disposal {valakinek}
rendelkezésre bocsát|vphr|[formal] to make available {valamit}
szóba áll|vphr|to be willing to talk {valakivel}
bosszút áll|vphr|to take revenge {valakin, valamiért}
készen áll|vphr|to be ready {valamire}
jól áll|vphr|to suit (of clothes) {valakinek}
munkába áll|vphr|to start work (in a job)
bíróság elé áll|vphr|to stand trial
szerződést köt|vphr|to enter into a contract {valakivel}
barátságot köt|vphr|to make friends {valakivel}
békét köt|vphr|to make peace {valakivel}
üzletet köt|vphr|to make a deal {valakivel}
biztosítást köt|vphr|to take out insurance
családot alapít|vphr|to start a family
gyereket vár|vphr|to be expecting a baby
gyereket nevel|vphr|to bring up a child
feleségül megy|vphr|to marry (of a woman) {valakihez}
csődbe megy|vphr|to go bankrupt
szabadságra megy|vphr|to go on leave; to go on holiday; to go on vacation
nyugdíjba vonul|vphr|to retire
idegeire megy|vphr|to get on someone's nerves {valakinek}
agyára megy|vphr|[informal] to drive someone mad
iskolába jár|vphr|to go to school (regularly)|A1|A lányom már iskolába jár.|My daughter already goes to school.
egyetemre jár|vphr|to be at university; to go to college
templomba jár|vphr|to go to church (regularly)
jól jár|vphr|to come off well {valamivel}
rosszul jár|vphr|to come off badly {valamivel}
pórul jár|vphr|to come to grief
együtt jár|vphr|to go together {valamivel}; to be dating {valakivel}
diplomát szerez|vphr|to get a degree
állampolgárságot szerez|vphr|to acquire citizenship
tudomást szerez|vphr|to learn (of something) {valamiről}
örömet szerez|vphr|to give pleasure {valakinek}
örömet okoz|vphr|to give joy {valakinek}
csalódást okoz|vphr|to disappoint {valakinek}
gondot okoz|vphr|to cause trouble {valakinek}
kárt okoz|vphr|to cause damage
gondját viseli|vphr|to take care of {valakinek/valaminek}
gondot fordít|vphr|to take care over {valamire}
figyelmet fordít|vphr|to pay attention {valamire}
hátat fordít|vphr|to turn one's back {valakinek/valaminek}
figyelmen kívül hagy|vphr|to ignore {valamit}
békén hagy|vphr|to leave alone {valakit}
magára hagy|vphr|to leave on their own {valakit}
üzenetet hagy|vphr|to leave a message {valakinek}
nyomot hagy|vphr|to leave a mark
véget vet|vphr|to put an end {valaminek}
pillantást vet|vphr|to glance {valakire/valamire}
szemére vet|vphr|to reproach someone with {valakinek, valamit}
keresztet vet|vphr|to cross oneself
partot ér|vphr|to reach the shore
földet ér|vphr|to land
célba ér|vphr|to reach the finish; to hit the target
tetten ér|vphr|to catch in the act {valakit}
szerepet játszik|vphr|to play a part {valamiben}
hibát követ el|phr|to make a mistake
sikert arat|vphr|to be a success
győzelmet arat|vphr|to win a victory
vereséget szenved|vphr|to suffer defeat
balesetet szenved|vphr|to have an accident
kudarcot vall|vphr|to fail
életét veszti|vphr|[formal] to lose one's life
érvényét veszti|vphr|[formal] to cease to be valid
életben marad|vphr|to survive
állva marad|vphr|to remain standing
csendben marad|vphr|to keep quiet
felelősséget vállal|vphr|to take responsibility {valakiért/valamiért}
munkát vállal|vphr|to take a job
gyermeket vállal|vphr|to decide to have a child
kockázatot vállal|vphr|to take a risk
pénzt keres|vphr|to earn money
munkát keres|vphr|to look for work
pénzt vált|vphr|to change money
jegyet vált|vphr|to buy a ticket
valóra vált|vphr|to make come true {valamit}
valóra válik|vphr|to come true
lehetővé válik|vphr|to become possible
időt tölt|vphr|to spend time {valakivel/valamivel}
időt nyer|vphr|to gain time
segítséget nyújt|vphr|to give help {valakinek}
kezet nyújt|vphr|to hold out one's hand {valakinek}
útnak indul|vphr|to set off
útra kel|vphr|to set out on a journey
életre kel|vphr|to come to life
feltűnést kelt|vphr|to attract attention
benyomást kelt|vphr|to give an impression
hatást gyakorol|vphr|to have an influence {valakire/valamire}
nyomást gyakorol|vphr|to put pressure {valakire/valamire}
kétségbe von|vphr|to call into question {valamit}
felelősségre von|vphr|to hold to account {valakit}
vállat von|vphr|to shrug
vádat emel|vphr|to bring charges {valaki ellen}
kifogást emel|vphr|to raise an objection {valami ellen}
szót emel|vphr|to speak up {valakiért/valamiért/valami ellen}
pert indít|vphr|to bring a lawsuit {valaki ellen}
eljárást indít|vphr|to start proceedings {valaki ellen}
halálra ítél|vphr|to sentence to death {valakit}
őrizetben tart|vphr|to hold in custody {valakit}
tüzet rak|vphr|to make a fire
tüzet fog|vphr|to catch fire
lángra kap|vphr|to burst into flames
erőre kap|vphr|to regain strength
szemet huny|vphr|to turn a blind eye {valami felett}
szemet szúr|vphr|to catch the eye {valakinek}
sírva fakad|vphr|to burst into tears
dühbe gurul|vphr|to fly into a rage
magához tér|vphr|to regain consciousness
észhez tér|vphr|to come to one's senses
nyugovóra tér|vphr|[formal] to retire for the night
tárgyra tér|vphr|to get to the point
fejből tud|vphr|to know by heart {valamit}
kívülről tud|vphr|to know by heart {valamit}
fején találja a szöget|phr|to hit the nail on the head
rosszul érzi magát|vphr|to feel unwell; to feel bad
otthon érzi magát|vphr|to feel at home
jól viseli magát|vphr|to behave well
szégyelli magát|vphr|to be ashamed {valamiért/valami miatt}
meggondolja magát|vphr|to change one's mind
kipiheni magát|vphr|to have a good rest
kialussza magát|vphr|to get enough sleep
megadja magát|vphr|to surrender {valakinek}
összeszedi magát|vphr|to pull oneself together
elszánja magát|vphr|to make up one's mind {valamire}
kiismeri magát|vphr|to know one's way around {valahol}
megérteti magát|vphr|to make oneself understood {valakivel}
igazolja magát|vphr|to prove one's identity
jól mulat|vphr|to have a good time
jól szórakozik|vphr|to enjoy oneself
igényt tart|vphr|to lay claim {valamire}
kérelmet nyújt be|phr|to submit an application
rendet csinál|vphr|to tidy up
ágyat vet|vphr|to make the bed
asztalt terít|vphr|to lay the table
tévét néz|vphr|to watch television|A1|Este tévét nézünk.|We watch television in the evening.
zenét hallgat|vphr|to listen to music|A1|Főzés közben zenét hallgatok.|I listen to music while cooking.
kutyát sétáltat|vphr|to walk the dog
sportot űz|vphr|to do a sport
útba esik|vphr|to be on the way {valakinek}
eltéveszti az utat|phr|to take the wrong road
számba vesz|vphr|to take stock of {valamit}
szemére hány|vphr|to reproach someone with {valakinek, valamit}
magától értetődik|vphr|to go without saying
előnyben részesít|vphr|to prefer {valakit/valamit}
tudatában van|vphr|to be aware of {valaminek}
hadat üzen|vphr|to declare war {valakinek}
katonának áll|vphr|to join the army
hősi halált hal|vphr|to be killed in action
örökül hagy|vphr|to bequeath {valamit, valakire}
útlevelet igényel|vphr|to apply for a passport
orvoshoz fordul|vphr|to consult a doctor
bírósághoz fordul|vphr|to go to court
jóra fordul|vphr|to turn out well
rosszra fordul|vphr|to take a turn for the worse
személyazonosító igazolvány|nphr|[formal] identity card
személyes adat|nphr|personal detail; personal data
személyi azonosító|nphr|personal identification number
születési év|nphr|year of birth
házassági anyakönyv|nphr|register of marriages
születési anyakönyv|nphr|register of births
halotti anyakönyv|nphr|register of deaths
egyházi anyakönyv|nphr|parish register
keresztelési anyakönyv|nphr|register of baptisms
állampolgársági bizonyítvány|nphr|certificate of citizenship
állampolgársági kérelem|nphr|application for citizenship
állampolgársági vizsga|nphr|citizenship exam
magyar származás|nphr|Hungarian descent
egyenes ági rokon|nphr|lineal relative (an ancestor or descendant)
közeli hozzátartozó|nphr|close relative; next of kin
törvényes képviselő|nphr|legal representative (of a child)
szülői felügyelet|nphr|parental responsibility; custody
élettársi kapcsolat|nphr|cohabitation; domestic partnership
bejegyzett élettárs|nphr|registered partner
polgári esküvő|nphr|civil wedding
egyházi esküvő|nphr|church wedding
házassági évforduló|nphr|wedding anniversary
előző házasság|nphr|previous marriage
jogerős ítélet|nphr|final judgment
hivatalos nyelv|nphr|official language
hivatalos fordítás|nphr|official translation
hivatalos levél|nphr|official letter
ajánlott levél|nphr|registered letter
levelezési cím|nphr|postal address; mailing address
ideiglenes lakcím|nphr|temporary address
állandó lakhely|nphr|permanent residence
saját kezű aláírás|nphr|handwritten signature
nyomtatott betű|nphr|block letter
érvényességi idő|nphr|period of validity
ügyfélfogadási idő|nphr|opening hours (of an office)
nyitvatartási idő|nphr|opening hours
konzuli díj|nphr|consular fee
konzuli osztály|nphr|consular section
konzuli tisztviselő|nphr|consular officer
polgármesteri hivatal|nphr|mayor's office; town hall
úti okmány|nphr|travel document
vezetői engedély|nphr|driving licence; driver's license
forgalmi engedély|nphr|vehicle registration document
munkavállalási engedély|nphr|work permit
letelepedési engedély|nphr|permanent residence permit
orvosi igazolás|nphr|doctor's note; medical certificate
iskolai végzettség|nphr|level of education
felsőfokú végzettség|nphr|higher education degree
érettségi bizonyítvány|nphr|school-leaving certificate; high school diploma
érettségi vizsga|nphr|school-leaving exam
felvételi vizsga|nphr|entrance exam
szóbeli vizsga|nphr|oral exam
írásbeli vizsga|nphr|written exam
idegen nyelv|nphr|foreign language|A1|Két idegen nyelvet beszélek.|I speak two foreign languages.
nyári egyetem|nphr|summer school (at a university)
nyári szünet|nphr|summer holidays; summer vacation; summer break
téli szünet|nphr|winter holidays; winter break
szakmai tapasztalat|nphr|professional experience
egyéni vállalkozó|nphr|sole trader; self-employed person
teljes munkaidő|nphr|full-time hours
fizetett szabadság|nphr|paid leave
szülési szabadság|nphr|maternity leave
családi pótlék|nphr|child benefit
önkéntes munka|nphr|voluntary work; volunteer work
fizikai munka|nphr|manual work
szellemi munka|nphr|white-collar work
katonai szolgálat|nphr|military service
első világháború|nphr|First World War
második világháború|nphr|Second World War
trianoni békeszerződés|nphr|Treaty of Trianon
nemzeti kisebbség|nphr|national minority
nemzeti park|nphr|national park
nemzeti lobogó|nphr|national flag
népi hagyomány|nphr|folk tradition
magyar ajkú|phr|Hungarian-speaking
emberi jog|nphr|human right
állami ünnep|nphr|public holiday
halottak napja|nphr|All Souls' Day
helyi idő|nphr|local time
tömegközlekedési eszköz|nphr|means of public transport
közlekedési lámpa|nphr|traffic light
egyirányú utca|nphr|one-way street
havi bérlet|nphr|monthly pass
kétágyas szoba|nphr|double room; twin room
egyágyas szoba|nphr|single room
bérelt lakás|nphr|rented flat; rented apartment
közös költség|nphr|service charge (in a block of flats)
központi fűtés|nphr|central heating
hétvégi ház|nphr|weekend cottage
idősek otthona|nphr|old people's home; nursing home
magas vérnyomás|nphr|high blood pressure
sürgősségi osztály|nphr|accident and emergency; emergency room
banki átutalás|nphr|bank transfer
szénsavas víz|nphr|sparkling water
napi menü|nphr|set meal of the day
paprikás csirke|nphr|chicken paprikash
sült krumpli|nphr|chips; French fries
túrós csusza|nphr|pasta with curd cheese and bacon
somlói galuska|nphr|sponge dessert with chocolate sauce and cream
főtt tojás|nphr|boiled egg
őrölt paprika|nphr|ground paprika
fekete bors|nphr|black pepper
klasszikus zene|nphr|classical music
közösségi média|nphr|social media
közösségi oldal|nphr|social networking site
globális felmelegedés|nphr|global warming
gazdasági válság|nphr|economic crisis
központi bank|nphr|central bank
legfelsőbb bíróság|nphr|supreme court
határozott névelő|nphr|definite article
határozatlan névelő|nphr|indefinite article
tárgyas ragozás|nphr|definite conjugation
alanyi ragozás|nphr|indefinite conjugation
személyes névmás|nphr|personal pronoun
melléknévi igenév|nphr|participle
hogy van|phr|[formal] how are you|A1|Jó napot, hogy van?|Good afternoon, how are you?
hogy hívják|phr|[formal] what is your name; what is he or she called|A1|Hogy hívják a férjét?|What is your husband called?
hogy hívnak|phr|what is your name (to a friend)
örülök a találkozásnak|phr|pleased to meet you; nice to meet you
nagyon szívesen|phr|you are very welcome; with great pleasure
köszönöm a türelmét|phr|[formal] thank you for your patience
előre is köszönöm|phr|thanks in advance
elnézést kérek|phr|excuse me; I apologise
ne haragudjon|phr|[formal] I am sorry; [formal] excuse me
ne haragudj|phr|I am sorry (to a friend)
semmi gond|phr|no problem
nem tesz semmit|phr|never mind; it does not matter
szóra sem érdemes|phr|do not mention it
foglaljon helyet|phr|[formal] take a seat|A1|Kérem, foglaljon helyet!|Please take a seat.
egy pillanat|phr|just a moment|A1|Egy pillanat, megnézem.|Just a moment, I will have a look.
jó munkát|phr|enjoy your work (said on parting)
jó pihenést|phr|have a good rest
jó tanulást|phr|enjoy your studies (said on parting)
szép napot|phr|have a nice day
szép álmokat|phr|sweet dreams
további szép napot|phr|enjoy the rest of your day
kellemes ünnepeket|phr|happy holidays
boldog névnapot|phr|happy name day
sok boldogságot|phr|best wishes (to a couple)
őszinte részvétem|phr|my sincere condolences
vigyázz magadra|phr|take care of yourself
hála Istennek|phr|thank God
az isten szerelmére|phr|for God's sake
te jó ég|phr|good heavens
de kár|phr|what a pity
mi a baj|phr|what is wrong
mi a helyzet|phr|what is the situation; [informal] what's up
mennyibe kerül|phr|how much does it cost|A1|Mennyibe kerül a jegy?|How much does the ticket cost?
hány óra van|phr|what time is it|A1|Elnézést, hány óra van?|Excuse me, what time is it?
hány éves|phr|how old|A1|Hány éves a fia?|How old is your son?
így van|phr|that is right
úgy van|phr|that is so
na jó|phr|[informal] oh, all right
szó sincs róla|phr|not at all; it is out of the question
szó sem lehet róla|phr|it is out of the question
azt hiszem|phr|I think; I believe|A1|Azt hiszem, igen.|I think so.
úgy tűnik|phr|it seems
úgy látszik|phr|it looks as if; apparently
ha jól tudom|phr|as far as I know
őszintén szólva|phr|to be honest
az igazat megvallva|phr|to tell the truth
véleményem szerint|phr|in my opinion
más szóval|phr|in other words
szó szerint|phr|literally; word for word
egy szóval|phr|in a word
ezek szerint|phr|so it seems that; according to this
ennek ellenére|phr|despite this; nevertheless
annak ellenére|phr|despite the fact (that)
ennek következtében|phr|as a result
ennek megfelelően|phr|accordingly
annak érdekében|phr|in order (that)
abban az esetben|phr|in that case; in the event (that)
ebben az esetben|phr|in this case
adott esetben|phr|if need be; as the case may be
szükség esetén|phr|if necessary
semmi esetre sem|phr|by no means
minden esetben|phr|in every case
ezzel szemben|phr|on the other hand; in contrast
éppen ezért|phr|for that very reason
éppen ellenkezőleg|phr|quite the contrary
annál is inkább|phr|all the more so
annál jobb|phr|so much the better
minél előbb|phr|as soon as possible
minél hamarabb|phr|as soon as possible
előbb vagy utóbb|phr|sooner or later
először is|phr|first of all
végül is|phr|after all; in the end
nem utolsósorban|phr|last but not least
és így tovább|phr|and so on
és a többi|phr|et cetera
mint például|phr|such as
még akkor is|phr|even then; even (if)
még soha|phr|never yet
soha többé|phr|never again
most már|phr|by now; from now on
már megint|phr|yet again
újra meg újra|phr|again and again
időről időre|phr|from time to time
napról napra|phr|day by day
évről évre|phr|year after year
nap mint nap|phr|day after day
lépésről lépésre|phr|step by step
reggeltől estig|phr|from morning till night
egész nap|phr|all day|A1|Egész nap dolgoztam.|I worked all day.
ma reggel|phr|this morning
tegnap este|phr|last night; yesterday evening
múlt héten|phr|last week
jövő héten|phr|next week
jövő évben|phr|next year
egy ideje|phr|for some time now
egy ideig|phr|for a while
egy darabig|phr|for a while
hosszú ideig|phr|for a long time
annak idején|phr|back then; at the time
az utóbbi időben|phr|lately
ettől kezdve|phr|from then on; from now on
mostantól fogva|phr|from now on
egyik napról a másikra|phr|overnight; from one day to the next
első látásra|phr|at first sight
első alkalommal|phr|for the first time
hosszú távon|phr|in the long run
rövid távon|phr|in the short term
egy kis|phr|a little; some|A1|Kérek egy kis vizet.|I would like a little water.
egy csomó|phr|[informal] a lot of
egy pár|phr|a pair of; a few
jó néhány|phr|quite a few
egyre több|phr|more and more
több mint|phr|more than
mind a kettő|phr|both
egyik sem|phr|neither; none of them
egyáltalán nem|phr|not at all
teljes mértékben|phr|fully
nagy valószínűséggel|phr|very probably
kétség nélkül|phr|without doubt
szemtől szemben|phr|face to face
kéz a kézben|phr|hand in hand
saját kezűleg|phr|with one's own hand
ami azt illeti|phr|as a matter of fact
így vagy úgy|phr|one way or another
akár hiszed, akár nem|phr|believe it or not
jobb később, mint soha|phr|better late than never
Tisztelt Hölgyem|phr|[formal] Dear Madam
Tisztelt Uram|phr|[formal] Dear Sir
hölgyeim és uraim|phr|ladies and gentlemen
szívélyes üdvözlettel|phr|[formal] with kind regards
`;
