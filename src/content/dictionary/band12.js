export default `
őrség|n|guard; watch
hozzámegy|v|to marry (a man)
retteg|v|to be terrified; to dread
stúdió|n|studio
ronda|adj|ugly
verekedik|v|to fight; to brawl
hozzáférés|n|access
forgatókönyv|n|screenplay; scenario
hetes|adj|number seven; … weeks old
visszaér|v|to arrive back
mentális|adj|mental
egyfolytában|adv|non-stop
benéz|v|to look in; to drop in
cimbora|n|pal
őrs|n|police post; patrol
vécé|n|toilet
ered|v|to originate; to rise (of a river)
felette|pron|above him, her or it
passzol|v|to fit; to pass (a ball)
leállít|v|to stop (something); to switch off (an engine)
rejtélyes|adj|mysterious
idegesítő|adj|annoying
bunkó|adj|boorish; [informal] rude
hozzászokik|v|to get accustomed to
névtelen|adj|anonymous
megragad|v|to grab; to seize
robbant|v|to detonate; to blast
konferencia|n|conference
alatta|pron|under him, her or it
aggaszt|v|to worry (someone)
tabletta|n|tablet; pill
menedzser|n|manager
párszor|adv|a few times
elvág|v|to cut through
koszos|adj|dirty; grubby
készenlét|n|readiness; standby
ékszer|n|jewellery
csónak|n|boat
mágia|n|magic
vacak|adj|lousy; shoddy
füst|n|smoke
hátralévő|adj|remaining
mozgat|v|to move (something)
koponya|n|skull
gatya|n|underpants; [informal] trousers
sátán|n|Satan
sűrű|adj|thick; dense
elüt|v|to run over; to knock down
nesze|interj|[informal] here, take it
tengerpart|n|seaside
ránéz|v|to look at; to glance at
időzít|v|to time; to schedule
egyezség|n|agreement; settlement
egyből|adv|straight away
hülyéskedik|v|to fool around
lenyűgöz|v|to fascinate; to impress
addigra|adv|by then
rendszám|n|registration number
romlik|v|to get worse; to go off
pszichológia|n|psychology
folt|n|stain; patch
fölé|postp|to above; over
dumál|v|to chatter (slang); to natter
szabadít|v|to free; to liberate
fém|n|metal
lök|v|to shove; to push
látomás|n|vision
odáig|adv|as far as that
megsért|v|to offend; to violate
jelvény|n|badge
divat|n|fashion
bot|n|stick
roham|n|attack; fit
jen|n|yen
lejjebb|adv|lower down
nélkülem|pron|without me
nyír|v|to mow; to clip
hurrá|interj|hurray
fejezet|n|chapter
adatbázis|n|database
műanyag|n|plastic
imént|adv|a moment ago
német|n|German (the language, or a person)
karácsonyi|adj|Christmas
egyetemi|adj|university
menedék|n|shelter; refuge
zavaros|adj|confused; murky
tanulás|n|learning; studying
ösztön|n|instinct
reménytelen|adj|hopeless
üzletel|v|to do deals; to trade
varázslatos|adj|magical
tüdő|n|lung
becsap|v|to deceive; to slam
zacskó|n|small bag
bennünk|pron|in us
szakad|v|to tear; to pour (of rain)
bánat|n|sorrow
feljebb|adv|higher up
közeleg|v|to draw near
árva|adj|orphaned
pápa|n|pope
szertartás|n|ceremony
beállít|v|to set; to adjust
egyedi|adj|unique; individual
vezeték|n|wire; pipe
kalóz|n|pirate
makacs|adj|stubborn
pihenés|n|rest
eltávolít|v|to remove
magabiztos|adj|self-confident
cirkusz|n|circus
finn|adj|Finnish
puszi|n|kiss (on the cheek)
becsület|n|honour
gróf|n|count; earl
farmer|n|jeans; farmer
üzletember|n|businessman
ér|n|blood vessel; brook
ellenállás|n|resistance
sitt|n|rubble; prison (slang)
újonc|n|recruit; newcomer
próbálkozás|n|attempt
felemel|v|to lift up; to raise
cápa|n|shark
mégiscsak|adv|after all; all the same
hun|n|Hun
láda|n|chest; crate
boldogul|v|to get on; to manage
esküdtszék|n|jury
eh|interj|bah
oxigén|n|oxygen
személyi|adj|personal
visszavon|v|to withdraw; to revoke
whisky|n|whisky
mostanság|adv|nowadays
kamu|adj|fake; bogus (slang)
kinn|adv|outside
lopás|n|theft
vesztes|n|loser
nedves|adj|damp; wet
pajzs|n|shield
rács|n|bars; grid
földönkívüli|adj|extraterrestrial
bajnokság|n|championship
figyelmes|adj|attentive; considerate
bíz|v|to entrust
feltétlen|adj|unconditional
nyers|adj|raw; blunt
ima|n|prayer
nyakkendő|n|tie
megemlít|v|to mention (in passing)
poén|n|punchline; [informal] joke
igazságtalan|adj|unjust; unfair
nyaklánc|n|necklace
jelentéktelen|adj|insignificant
cigaretta|n|cigarette
útközben|adv|on the way
zsír|n|fat; lard
tettet|v|to pretend; to feign
mennyország|n|heaven
szerény|adj|modest
hatos|adj|number six
cica|n|cat (affectionate); kitten
földi|adj|earthly
aljas|adj|vile; mean
nézve|postp|regarding; for (with -ra/-re)
megzavar|v|to disturb; to confuse
aktivál|v|to activate
eljátszik|v|to play (a piece or role); to gamble away
hitelkártya|n|credit card
ajánlott|adj|recommended; registered (of post)
kibír|v|to bear; to withstand
lánc|n|chain
pornó|n|porn
acél|n|steel
újból|adv|again; afresh
kiver|v|to knock out; to drive out
sehogy|adv|in no way
nyíl|n|arrow
privát|adj|private
szakmai|adj|professional
végzés|n|order (of a court or authority)
gusztustalan|adj|disgusting
legális|adj|legal
elvár|v|to expect (of someone)
mindannyiunk|pron|all of us; of us all|B2|Ez mindannyiunk érdeke.|This is in the interest of all of us.
`;
