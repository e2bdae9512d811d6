export default `
belül|adv|inside
árt|v|to harm; to do damage
ebbe|pron|into this
csakis|part|only; solely
végleges|adj|final
fiatalkor|n|youth
titokzatos|adj|mysterious
egykori|adj|former
ötödik|num|fifth
megszáll|v|to stay (at a hotel); to occupy
est|n|evening; evening event
fesztivál|n|festival
puha|adj|soft||Puha párnán szeretek aludni.|I like sleeping on a soft pillow.
akta|n|file; dossier
családtag|n|family member
csap|n|tap||Csöpög a csap.|The tap is dripping.
fed|v|to cover
polgári|adj|civil; middle-class
elhatároz|v|to decide; to resolve||Elhatároztam, hogy megtanulok magyarul.|I've decided to learn Hungarian.
rajtam|pron|on me
kétségtelen|adj|undoubted
igazolvány|n|identity card; pass||Mutassa az igazolványát, kérem!|Show your ID card, please.
metró|n|underground; metro||Metróval gyorsabb.|It is quicker by metro.
kitűnő|adj|excellent
zenekar|n|orchestra; band
basszus|interj|[vulgar] damn
sérülés|n|injury
benyomás|n|impression
bekerül|v|to get in; to be admitted
épül|v|to be built
enyhe|adj|mild
kettes|adj|number two
palacsinta|n|pancake||Lekváros palacsintát sütöttem.|I made pancakes with jam.
mellesleg|adv|incidentally
bukik|v|to fail; to fall
kerítés|n|fence
tanárnő|n|teacher (a woman)
beenged|v|to let in||Engedd be a macskát!|Let the cat in.
kétségbeesett|adj|desperate; in despair
kacsa|n|duck
elkísér|v|to accompany; to see (someone) to a place||Elkísérlek az orvoshoz.|I'll go with you to the doctor's.
bejelentés|n|announcement; report (to an authority)
jelen|adj|present
mostani|adj|present; current
hetedik|num|seventh
ritkán|adv|rarely||Ritkán nézek tévét.|I rarely watch TV.
találkozás|n|meeting; encounter
függöny|n|curtain
merül|v|to sink; to dive; to run down (of a battery)
kormányzó|n|governor; regent
részletes|adj|detailed
körülnéz|v|to look around||Körülnézünk a belvárosban.|We'll have a look around the town centre.
mondanivaló|n|what one has to say; message
elromlik|v|to break down; to go bad||Elromlott a mosógép.|The washing machine has broken down.
válogat|v|to sort; to be choosy
többnyire|adv|mostly
rájuk|pron|onto them; at them
tyúk|n|hen
állandóan|adv|constantly
utóbb|adv|later on
iskolai|adj|school
képtelen|adj|unable; absurd
nálad|pron|at your place; on you; [informal] than you
párna|n|pillow; cushion||Kérhetek még egy párnát?|May I have another pillow?
heves|adj|fierce; violent
odabent|adv|in there
oly|adv|so (literary for olyan)
vizes|adj|wet||Még vizes a hajam.|My hair is still wet.
harcos|n|warrior
köszönt|v|to greet; to toast||Szeretettel köszöntöm a vendégeket.|I warmly welcome the guests.
zöldség|n|vegetable||Egyél több zöldséget!|Eat more vegetables!
elsődleges|adj|primary
hatásos|adj|effective
lefelé|adv|downwards
világháború|n|world war||A második világháború 1945-ben ért véget.|The Second World War ended in 1945.
szoknya|n|skirt||Hosszú szoknyát viselt.|She wore a long skirt.
szűk|adj|narrow; tight
takaró|n|blanket||Hozok egy meleg takarót.|I will bring a warm blanket.
karakter|n|character
érik|v|to ripen; to mature
ellenében|postp|in return for; against
ellenkezőleg|adv|on the contrary
kicserél|v|to replace; to exchange||Ki tudná cserélni ezt az inget?|Could you exchange this shirt?
tartalék|n|reserve; spare
észrevesz|v|to notice||Nem vettem észre a táblát.|I didn't notice the sign.
rabol|v|to rob
javul|v|to improve; to get better||Sokat javult a kiejtésed.|Your pronunciation has improved a lot.
mégpedig|conj|namely; and what is more
légi|adj|air; aerial
kiderít|v|to find out; to uncover
húzódik|v|to drag on; to stretch; to withdraw
holt|adj|dead
tányér|n|plate||Kérek egy tányér levest.|I would like a plate of soup.
béka|n|frog
vastag|adj|thick||Vegyél fel vastag zoknit!|Put on thick socks!
eleinte|adv|at first||Eleinte semmit sem értettem.|At first I understood nothing.
elkészít|v|to make; to get (something) ready||Elkészítettem a reggelit.|I've made breakfast.
borravaló|n|tip (money)||Adtál borravalót?|Did you leave a tip?
akad|v|to get stuck; to turn up
rohad|v|to rot
tanya|n|farmstead
valamikor|adv|at some time; once
magától|pron|by itself; of one's own accord
tiszt|n|officer
váratlan|adj|unexpected
botrány|n|scandal
plusz|adv|plus; extra
mögötte|pron|behind him, her or it
kolbász|n|sausage||A csabai kolbász csípős.|Csaba sausage is spicy.
szabadul|v|to be freed; to get rid of
meghívás|n|invitation||Köszönjük a meghívást.|Thank you for the invitation.
kecske|n|goat
negatív|adj|negative
arab|adj|Arab; Arabic
hobbi|n|hobby||A főzés a hobbim.|Cooking is my hobby.
üzemanyag|n|fuel
intenzív|adj|intensive
hűvös|adj|cool; chilly||Hűvösek már az esték.|The evenings are chilly now.
tök|n|pumpkin; marrow
vezetéknév|n|surname||Magyarul a vezetéknév áll elöl.|In Hungarian the surname comes first.
hamburger|n|hamburger
alapít|v|to found; to start (a family)||Szent István alapította a magyar államot.|Saint Stephen founded the Hungarian state.
bika|n|bull
megtilt|v|to forbid
tízezer|num|ten thousand
földszint|n|ground floor||A pénztár a földszinten van.|The cash desk is on the ground floor.
kivel|pron|with whom
fagy|v|to freeze||Éjjel fagyni fog.|It will freeze tonight.
epizód|n|episode
palota|n|palace
szimbólum|n|symbol
sós|adj|salty||Kicsit sós a leves.|The soup is a little salty.
kihívás|n|challenge
nagyanya|n|grandmother||A nagyanyám csak magyarul beszélt.|My grandmother spoke only Hungarian.
rajtad|pron|[informal] on you
rasszista|adj|racist
zenész|n|musician
izgalom|n|excitement
egyértelmű|adj|clear; unambiguous
ártalmatlan|adj|harmless
bánya|n|mine (for coal or ore)
szövetséges|n|ally
kirándulás|n|excursion; hike||Kirándulást tervezünk a Mátrába.|We are planning a trip to the Mátra.
felszín|n|surface
kopog|v|to knock||Valaki kopog az ajtón.|Someone is knocking at the door.
rock|n|rock music
sodor|v|to sweep along; to roll
lovas|n|rider; horseman
érzék|n|sense; flair
tanácsol|v|to advise||Mit tanácsol nekem?|What do you advise me to do?
gyógyít|v|to heal; to cure||Az állatorvos állatokat gyógyít.|A vet treats animals.
mostanra|adv|by now
kevesen|num|few people
nemes|adj|noble
reggeli|n|breakfast||A reggeli benne van az árban.|Breakfast is included in the price.
habár|conj|although
profi|adj|[informal] professional
jogosítvány|n|driving licence||Tavaly szereztem jogosítványt.|I got my driving licence last year.
megnősül|v|to get married (of a man)||Harmincévesen nősültem meg.|I got married at thirty.
kábítószer|n|drug (narcotic)
kosár|n|basket
tisztáz|v|to clarify
univerzum|n|universe
köröm|n|nail (of a finger or toe)
másodszor|adv|for the second time; secondly
szövet|n|fabric; tissue
sztár|n|star; celebrity
galamb|n|pigeon; dove
megházasodik|v|to get married; to marry||Az öcsém tavaly megházasodott.|My younger brother got married last year.
ág|n|branch
boríték|n|envelope||Tegye az iratokat egy borítékba!|Put the documents in an envelope.
megbízás|n|commission; assignment
légkör|n|atmosphere
eközben|adv|meanwhile
kínos|adj|embarrassing; awkward
ütközik|v|to collide; to clash
befolyás|n|influence
bútor|n|furniture||Új bútort vettünk a nappaliba.|We bought new furniture for the living room.
ritmus|n|rhythm
alkohol|n|alcohol
magában|adv|to oneself; by itself
megfeledkezik|v|to forget about
derék|n|waist; lower back
elfárad|v|to get tired||Nagyon elfáradtam az úton.|I got very tired on the journey.
feljön|v|to come up||Jöjjön fel a második emeletre!|Come up to the second floor.
zuhany|n|shower||Zuhany is van a szobában?|Is there a shower in the room too?
domb|n|hill
profil|n|profile
tehetség|n|talent
lezár|v|to close off; to lock; to conclude
zokni|n|sock||Lyukas a zoknim.|My sock has a hole in it.
kukorica|n|maize; sweetcorn
sas|n|eagle
izom|n|muscle
könny|n|tear (from crying)
vállalkozó|n|entrepreneur; self-employed person||Egyéni vállalkozó vagyok.|I am self-employed.
nahát|interj|well I never
hű|adj|faithful
megállapodik|v|to agree (on terms); to settle down
hm|interj|hmm
feltölt|v|to upload; to charge (a battery); to top up||Töltse fel a fényképét!|Upload your photograph.
felfedezés|n|discovery
ni|interj|look there
pici|adj|tiny
önálló|adj|independent; self-reliant
akármi|pron|anything; whatever
puszta|adj|bare; mere
eltölt|v|to spend (time); to fill (with a feeling)||Egy szép hetet töltöttünk el Sopronban.|We spent a lovely week in Sopron.
ügyel|v|to take care; to be on duty
fő|v|to be cooking; to boil||Fő a krumpli.|The potatoes are boiling.
törvénytelen|adj|unlawful
vereség|n|defeat
hűha|interj|wow; oh my
idei|adj|this year's
pénztárca|n|wallet; purse||Nem találom a pénztárcámat.|I cannot find my wallet.
tál|n|dish; bowl
megszökik|v|to escape; to run away
őrnagy|n|major (the rank)
erőteljes|adj|powerful
négyen|num|four (people); the four of us, you or them
bicikli|n|bicycle||Ellopták a biciklimet.|My bicycle has been stolen.
gyémánt|n|diamond
hazatér|v|to return home||Húsz év után hazatért a falujába.|After twenty years he returned home to his village.
versenyez|v|to compete; to race||Tíz csapat versenyez a kupáért.|Ten teams are competing for the cup.
elkezdődik|v|to begin; to get under way
szál|n|thread; strand
sütemény|n|cake; pastry||Vegyél még a süteményből!|Have some more cake!
hatodik|num|sixth
véres|adj|bloody
csokoládé|n|chocolate||Vettem egy tábla csokoládét.|I bought a bar of chocolate.
logika|n|logic
befejezés|n|ending; completion
féltékeny|adj|jealous
gomba|n|mushroom
hulla|n|corpse
szamár|n|donkey
terep|n|terrain
eszerint|adv|according to this; so then
festő|n|painter
kihoz|v|to bring out
emlékezet|n|memory
olló|n|scissors
odafigyel|v|to pay close attention||Odafigyelek az ékezetekre.|I pay close attention to the accents.
tévedés|n|error
felír|v|to note down; to prescribe||Felírom a címet.|I'll note down the address.
pecsét|n|stamp; seal||Nincs pecsét az igazoláson.|There is no stamp on the certificate.
rejlik|v|to lie hidden
szelet|n|slice||Kérsz egy szelet tortát?|Would you like a slice of cake?
cser|n|Turkey oak
előkészít|v|to prepare (in advance)||Készítse elő az iratait!|Have your documents ready.
hozzánk|pron|to us; to our place
kétségkívül|adv|undoubtedly
egyenes|adj|straight
zongora|n|piano
sógor|n|brother-in-law
nagybácsi|n|uncle||A nagybácsi ajándékot hozott.|Uncle has brought a present.
alapul|v|to be based on
bőrönd|n|suitcase||Becsomagoltam a bőröndöt.|I have packed the suitcase.
fogorvos|n|dentist||Félek a fogorvostól.|I am afraid of the dentist.
ekkora|pron|this big
futó|n|runner; bishop (in chess)
átöltözik|v|to change one's clothes||Gyorsan átöltözöm.|I'll quickly get changed.
feletti|adj|above
elnöki|adj|presidential
tempó|n|pace
hibáztat|v|to blame
felnevel|v|to bring up (to adulthood)||A nagyszüleim öt gyereket neveltek fel.|My grandparents brought up five children.
önkéntes|adj|voluntary
negyven|num|forty||Negyven percet vártam.|I waited forty minutes.
kanál|n|spoon||Két kanál cukorral kérem.|With two spoons of sugar, please.
világszerte|adv|all over the world
gát|n|dam; dyke
szerelő|n|mechanic; fitter
lakbér|n|rent (for a home)||Mennyi a lakbér havonta?|How much is the rent a month?
mókus|n|squirrel
illető|n|the person in question
márka|n|brand
élelmiszer|n|food; groceries
mell|n|breast; chest
eláll|v|to stop (of rain); to withdraw; to block
korszak|n|era
szándékosan|adv|deliberately
középpont|n|centre; focus
banán|n|banana
megnyugszik|v|to calm down||Nyugodjon meg, minden rendben van!|Calm down, everything is all right.
totál|adv|[informal] totally
érv|n|argument (a reason)
gitár|n|guitar
tudatos|adj|conscious; deliberate
apuka|n|daddy; father
munkaidő|n|working hours
befejeződik|v|to come to an end||Ötkor fejeződik be az előadás.|The lecture ends at five.
végtelen|adj|endless; infinite
elmarad|v|to be cancelled; to lag behind
kávézó|n|café||Üljünk be egy kávézóba!|Let's go and sit in a café!
tulajdonképpen|adv|actually; in fact
későbbi|adj|later
átlag|n|average
szánalmas|adj|pathetic
megünnepel|v|to celebrate (an occasion)||Ezt meg kell ünnepelni!|This calls for a celebration!
hamu|n|ash
barátkozik|v|to make friends||A fiam könnyen barátkozik.|My son makes friends easily.
bab|n|bean
utánoz|v|to imitate
szappan|n|soap||Moss kezet szappannal!|Wash your hands with soap!
helyettes|n|deputy; substitute
romantikus|adj|romantic
védelmez|v|to defend; to shield
vas|n|iron (the metal)
stadion|n|stadium
káosz|n|chaos
hűséges|adj|loyal; faithful
strand|n|beach; open-air pool||Délután kimegyünk a strandra.|We are going to the beach in the afternoon.
liba|n|goose
lekapcsol|v|to switch off (a light)||Lekapcsoltam a lámpát.|I switched off the lamp.
sakk|n|chess
bújik|v|to hide; to snuggle
kénytelen|adj|forced; having no choice
tisztít|v|to clean||A szemüvegemet tisztítom.|I'm cleaning my glasses.
malac|n|piglet
bennük|pron|in them
izraeli|adj|Israeli
sajátos|adj|peculiar; specific
feldolgoz|v|to process; to come to terms with
hatáskör|n|authority; remit
vödör|n|bucket
beköt|v|to tie; to bandage; to fasten
elnéz|v|to overlook; to misread; to look away||Elnéztem a dátumot.|I misread the date.
egészségedre|interj|cheers; [informal] bless you||Egészségedre, Péter!|Cheers, Péter!
megkönnyít|v|to make easier
szarvas|n|deer; stag
borzalmas|adj|horrible
kiáll|v|to stand up (for); to stick out; to endure
csap|v|to strike; to slam
dolcsi|n|buck; dollar (slang)
felállít|v|to set up; to stand (something) up
kontinens|n|continent
tapasztalt|adj|experienced
újonnan|adv|newly
érdem|n|merit
vámpír|n|vampire
étlap|n|menu||Kaphatnánk egy étlapot?|Could we have a menu?
szélsőséges|adj|extreme
ismerkedik|v|to get to know people; to familiarise oneself||Még csak ismerkedem a várossal.|I'm still getting to know the town.
rendezett|adj|orderly; settled
nagyváros|n|big city
holott|conj|even though; whereas
szolgáltat|v|to supply; to provide
lé|n|juice; liquid
éjszakai|adj|night; nocturnal
öregszik|v|to grow old||Mindannyian öregszünk.|We're all growing old.
maradandó|adj|lasting
megnyom|v|to press; to push (a button)||Nyomja meg a zöld gombot!|Press the green button.
engedélyez|v|to authorise; to permit
munkanélküli|adj|unemployed||Fél évig munkanélküli voltam.|I was unemployed for six months.
gyümölcslé|n|fruit juice
összefügg|v|to be related; to be connected
terrorista|n|terrorist
mérleg|n|scales; balance sheet
repülőjegy|n|plane ticket
üldöz|v|to chase; to persecute
hagyma|n|onion||Vágd apróra a hagymát!|Chop the onion finely!
csata|n|battle
jogász|n|lawyer; jurist
horgászik|v|to go fishing; to angle||Nagyapám a Tiszán horgászik.|My grandfather fishes on the Tisza.
óvoda|n|nursery school; kindergarten||Reggel óvodába viszem a lányomat.|In the morning I take my daughter to nursery school.
szörnyeteg|n|monster
támaszkodik|v|to lean on; to rely on
jelkép|n|symbol||A címer és a zászló nemzeti jelkép.|The coat of arms and the flag are national symbols.
blokkol|v|to block
méz|n|honey||Mézzel iszom a teát.|I drink my tea with honey.
pulóver|n|jumper; sweater||Ezt a pulóvert anyám kötötte.|My mother knitted this jumper.
légy|n|fly (the insect)||Berepült egy légy az ablakon.|A fly has flown in through the window.
kiskorú|adj|under age||Van kiskorú gyermeke?|Do you have a child who is under age?
terhel|v|to burden; to load; to charge
jóképű|adj|handsome
csípős|adj|hot; spicy||Szereted a csípős kolbászt?|Do you like spicy sausage?
utasít|v|to instruct; to order
csizma|n|boot; pair of boots
könyvesbolt|n|bookshop
szab|v|to cut (cloth); to set (a condition)
uborka|n|cucumber
betör|v|to break in; to smash in
megvalósít|v|to realise; to put into practice
korsó|n|beer mug; jug
magazin|n|magazine
riporter|n|reporter
tágas|adj|spacious
`;
