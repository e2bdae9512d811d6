export default `
fal|v|to devour; to gobble
kölcsön|adv|on loan
csöpög|v|to drip
melegszik|v|to get warm
áfonya|n|blueberry; cranberry
siket|adj|deaf
langyos|adj|lukewarm
monda|n|legend
lemos|v|to wash off
feltaláló|n|inventor
segítség|interj|help!
csókolom|interj|hello (from a child to an adult, or a man to a woman)
vaddisznó|n|wild boar
ásványvíz|n|mineral water
végállomás|n|terminus
fenyő|n|pine; fir
változatos|adj|varied
köszönés|n|greeting
hasmenés|n|diarrhoea
piknikezik|v|to have a picnic
kipakol|v|to unpack; to unload
lencse|n|lentil; lens
átutalás|n|bank transfer
tüske|n|thorn
tölgy|n|oak
hófehér|adj|snow-white
nemzedék|n|generation
sóhajt|v|to sigh
edzőterem|n|gym
horkol|v|to snore
sörözik|v|to drink beer
szökőkút|n|fountain
felhős|adj|cloudy
keresztelő|n|christening
összetart|v|to stick together; to hold together
megéhezik|v|to get hungry
elválaszt|v|to separate
porszívó|n|vacuum cleaner
benti|adj|inside; indoor
megélhetés|n|livelihood
összefoglal|v|to summarise
telek|n|plot of land
sebez|v|to wound
vásárló|n|shopper
búza|n|wheat
kormányoz|v|to govern; to steer
megköt|v|to tie up; to conclude (a contract)
vígjáték|n|comedy
munkanap|n|working day
szomorkodik|v|to be sad
mosógép|n|washing machine
pamut|n|cotton
délkelet|n|south-east
hűt|v|to cool; to chill
északkelet|n|north-east
mandula|n|almond; tonsil
kijelentkezik|v|to log out; to check out
odavisz|v|to take there
dicsekszik|v|to boast
főbérlő|n|landlord; landlady
kommunizmus|n|communism
felmér|v|to survey; to assess
tojik|v|to lay (eggs)
földműves|n|farmer; farm worker
motorozik|v|to ride a motorbike
hajol|v|to bend; to lean
ismétlődik|v|to recur
megromlik|v|to go bad; to deteriorate
zsiráf|n|giraffe
fénylik|v|to gleam
adományoz|v|to donate; to confer
reped|v|to crack
lejátszik|v|to play (a recording or match)
háziállat|n|pet; domestic animal
jobbkezes|adj|right-handed
elázik|v|to get soaked
emlékmű|n|monument; memorial
vitorlázik|v|to sail
villog|v|to flash; to blink
int|v|to wave; to beckon; to warn
áthalad|v|to pass through
autószerelő|n|car mechanic
elbocsát|v|to dismiss; to lay off
mennyezet|n|ceiling
meghódít|v|to conquer
hideg|n|the cold
kikér|v|to request (a document or an opinion)
kemping|n|campsite
hozzájut|v|to get hold of; to come by
megalkot|v|to create; to draw up (a law)
megcsíp|v|to sting; to pinch
villanyszerelő|n|electrician
kocog|v|to jog
kiköltözik|v|to move out; to move abroad
ázik|v|to get wet; to soak
malom|n|mill
asztalos|n|joiner; cabinetmaker
tietek|pron|yours (several people, informal)
aprópénz|n|small change
asztma|n|asthma
leejt|v|to drop
befér|v|to fit in; to have room inside
kémény|n|chimney
habozik|v|to hesitate
vessző|n|comma; twig
véle|pron|with him, her or it (old-fashioned for vele)
közmondás|n|proverb
kisegít|v|to help out
levetkőzik|v|to get undressed
előszoba|n|entrance hall
csalogat|v|to entice
gesztenye|n|chestnut
eltávolodik|v|to move away; to drift apart
szénsavas|adj|fizzy; sparkling
eloszt|v|to divide; to distribute
kibékül|v|to make up; to be reconciled
udvarol|v|to court
meggyújt|v|to light; to set alight
felkavar|v|to stir up; to upset
beletesz|v|to put into
gyúr|v|to knead
argentin|adj|Argentinian
lezuhanyozik|v|to take a shower
ábécé|n|alphabet
tanév|n|school year
létrejön|v|to come into being; to be established
felugrik|v|to jump up
felszabadít|v|to liberate
kikapcsolódik|v|to unwind; to switch off
beállítás|n|setting
alkoholmentes|adj|non-alcoholic
könyök|n|elbow
melegít|v|to heat; to warm
kérdőjel|n|question mark
pucol|v|to clean; to peel
megörül|v|to be delighted
bokszol|v|to box
betilt|v|to ban
kölcsönöz|v|to lend; to hire; to borrow
cukorbetegség|n|diabetes
bátorít|v|to encourage; to embolden
ecet|n|vinegar
gépel|v|to type
megmászik|v|to climb (a mountain)
félóra|n|half an hour
nyomtató|n|printer
táborozik|v|to camp
rét|n|meadow
kivált|v|to trigger; to collect (a prescription or permit)
comb|n|thigh
szurkol|v|to support (a team); to cheer on
hajózik|v|to travel by boat
összeköltözik|v|to move in together
fecske|n|swallow (the bird)
pirít|v|to toast; to brown
nekilát|v|to get down to
borús|adj|overcast; gloomy
`;
