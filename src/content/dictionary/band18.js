export default `
villanykörte|n|light bulb
összetéveszt|v|to mistake (one for another)
megszárad|v|to dry out
dolgozószoba|n|study (the room)
osztálytárs|n|classmate
kiönt|v|to pour out; to spill
ortodox|adj|Orthodox
beér|v|to arrive (in time); to catch up with
postaláda|n|letterbox
kiszámol|v|to work out; to calculate
megpillant|v|to catch a glimpse of
diktatúra|n|dictatorship
őz|n|roe deer
rajt|n|start (of a race)
elősegít|v|to promote; to facilitate
letagad|v|to deny (falsely)
náthás|adj|having a cold
röplabda|n|volleyball
simogat|v|to stroke
szomjazik|v|to thirst
elhanyagol|v|to neglect
zápor|n|shower (of rain)
hajnalodik|v|to dawn
levon|v|to deduct; to draw (a conclusion)
cukrász|n|pastry cook
gyerekszoba|n|children's room
megsül|v|to get baked; to get roasted
rágyújt|v|to light up (a cigarette)
termeszt|v|to grow (plants)
kilincs|n|door handle
végigmegy|v|to go all the way along
sóz|v|to salt
rokonság|n|relatives; kinship
tolat|v|to reverse (a vehicle)
odatesz|v|to put there
apró|n|small change
fúj|interj|yuck
nézelődik|v|to look around; to browse
őröl|v|to mill; to grind
milliméter|n|millimetre
szalámi|n|salami
tizenkilenc|num|nineteen
fej|v|to milk
átugrik|v|to jump over; to skip; to pop over
magyar|n|Hungarian (the person or the language)
jegyző|n|town clerk; chief administrator
informatika|n|information technology
negyed|n|quarter; district
fájdalomcsillapító|n|painkiller
körül|prefix|round (körülnéz)
karóra|n|wristwatch
ősz|adj|grey-haired
harmad|num|third (the fraction)
veszik|v|to be lost; to perish
szurkoló|n|supporter; fan
tizenkettedik|num|twelfth
huszonhárom|num|twenty-three
mered|v|to stare; to jut
reggeli|adj|morning
zuhanyzik|v|to have a shower
öregedik|v|to grow old
fagyi|n|[informal] ice cream
kockázik|v|to play dice
kiment|v|to rescue (from somewhere); to excuse
külföldi|n|foreigner
lak|n|dwelling (literary)
ukrán|n|Ukrainian (the language, or a person)
román|n|Romanian (the language, or a person)
hisz|conj|since; after all (short for hiszen)
bevándorló|n|immigrant
küldött|n|delegate
félre|prefix|aside; wrongly (félretesz, félreért)
mész|n|lime (the mineral)
korom|n|soot
végig|prefix|through to the end (végigolvas)
told|v|to lengthen; to add on
szerb|n|Serbian (the language, or a person)
vadul|v|to go wild
felvételi|n|entrance exam
felszív|v|to absorb; to suck up
fehérje|n|protein; egg white
ing|v|to sway; to wobble
lázad|v|to rebel
árad|v|to flood; to stream
meglesz|v|to be done; to turn up
tízórai|n|mid-morning snack
nemz|v|to beget
tönkremegy|v|to be ruined; to go bankrupt
éled|v|to revive
ének|n|song; singing
viszontlát|v|to see again
hátravan|v|to remain (to be done); to be left
hitelesít|v|to authenticate; to certify
anyakönyvez|v|to enter in the civil register
elbírál|v|to assess (an application)
lepecsétel|v|to stamp
fénymásol|v|to photocopy
feliratkozik|v|to subscribe; to sign up
visszahonosít|v|to restore the citizenship of
áttelepül|v|to resettle (in another country)
települ|v|to settle
hazaköltözik|v|to move back home
átköltözik|v|to move (to another place)
ellátogat|v|to pay a visit
megözvegyül|v|to be widowed
adózik|v|to pay tax
kihirdet|v|to proclaim; to promulgate
megalakul|v|to be formed; to be founded
koronáz|v|to crown
megkoronáz|v|to crown (a monarch)
elterül|v|to lie; to stretch out
elhelyezkedik|v|to be situated; to find a job
koszorúz|v|to lay a wreath
felvonul|v|to parade; to march
szaval|v|to recite
megsértődik|v|to take offence
részletez|v|to give details of
tolmácsol|v|to interpret (between languages)
ragoz|v|to conjugate; to decline; to inflect
rövidít|v|to shorten; to abbreviate
elismétel|v|to repeat; to say over
átismétel|v|to revise; to go over again
begyakorol|v|to practise (until learnt)
elsajátít|v|to master; to acquire (a skill)
jegyzetel|v|to take notes
aláhúz|v|to underline
bekarikáz|v|to circle (an answer)
elképeszt|v|to astonish
undorít|v|to disgust
ráad|v|to put (clothes) on someone
pillant|v|to glance
szerződik|v|to sign a contract
mosdik|v|to wash oneself; to have a wash
igazgat|v|to manage; to keep adjusting
bűnözik|v|to commit crimes
csuklik|v|to hiccup
boncol|v|to dissect
rémiszt|v|to terrify
borzaszt|v|to horrify
pezseg|v|to fizz; to bustle
meghat|v|to move (emotionally)
elkövetkezik|v|to come (of a time); to ensue
karcol|v|to scratch
elbeszél|v|to narrate
elképed|v|to be astounded
gúnyol|v|to mock
ropog|v|to crunch; to crackle
besúg|v|to inform on
kilát|v|to see out; to have a view
kiválik|v|to stand out; to break away
sorakozik|v|to line up
bevándorol|v|to immigrate
kimerít|v|to exhaust
nyilvántart|v|to keep a record of
előlép|v|to step forward; to be promoted
kiábrándít|v|to disillusion
zavarog|v|to riot
kieszel|v|to devise; to think up
csór|v|to steal (slang); to nick
elrettent|v|to deter
átír|v|to rewrite
átolvas|v|to read through
kiolvas|v|to finish reading
lapoz|v|to turn the page
szerkeszt|v|to edit; to construct
telepít|v|to install; to plant
frissít|v|to update; to refresh
megtöröl|v|to wipe (dry)
postáz|v|to post; to mail
kézbesít|v|to deliver (post)
beküld|v|to send in
visszaír|v|to write back
leérettségizik|v|to pass the school-leaving exam
levizsgázik|v|to pass an exam
felvételizik|v|to take an entrance exam
továbbtanul|v|to go on to further study
szoroz|v|to multiply
megmér|v|to measure; to weigh (something)
megdicsér|v|to praise; to compliment
szid|v|to scold
leszid|v|to tell off
jutalmaz|v|to reward
meggyanúsít|v|to cast suspicion on
bírságol|v|to fine
igazoltat|v|to check the papers of
megszólít|v|to address; to speak to
tegez|v|to address informally (as te)
magáz|v|to address formally (as maga or Ön)
tegeződik|v|to be on informal terms
magázódik|v|to be on formal terms
becéz|v|to call by a pet name
kacsint|v|to wink
pislog|v|to blink
ásít|v|to yawn
tüsszent|v|to sneeze
nyújtózkodik|v|to stretch oneself
guggol|v|to squat
lehajol|v|to bend down
letérdel|v|to kneel down
átölel|v|to put one's arms around
puszil|v|to kiss (on the cheek)
megpuszil|v|to give a kiss on the cheek
megharagszik|v|to get angry
bosszankodik|v|to be annoyed
búsul|v|to grieve; to mope
tétovázik|v|to waver
lelkesedik|v|to be enthusiastic
elpirul|v|to blush
elmosolyodik|v|to break into a smile
kacag|v|to laugh heartily
megvigasztal|v|to console
megbarátkozik|v|to make friends with; to come to accept
hozzászól|v|to comment; to speak to
hozzálát|v|to set about
nekiáll|v|to set to work on
belekezd|v|to start on
ráismer|v|to recognise (by sight)
rábíz|v|to entrust to
rászól|v|to rebuke
rászokik|v|to get into the habit of
megtekint|v|to view; to inspect
megszagol|v|to take a sniff of
tapint|v|to feel; to touch
tanakodik|v|to deliberate
elmulaszt|v|to miss; to fail to do
megvalósul|v|to come true; to be realised
hasznosít|v|to put to use
bővül|v|to expand
bővít|v|to enlarge; to extend
szűkül|v|to narrow
gazdagodik|v|to grow richer
lehűl|v|to cool off
felmelegszik|v|to warm up
felmelegít|v|to heat up
lehűt|v|to cool (something) down
olvaszt|v|to melt (something)
forral|v|to boil (a liquid)
felforr|v|to come to the boil
hámoz|v|to peel
szeletel|v|to slice
aprít|v|to chop
reszel|v|to grate; to file
darál|v|to grind; to mince
fűszerez|v|to season; to spice
ízesít|v|to flavour
megkever|v|to give a stir
megken|v|to spread (with butter); to grease
megterít|v|to lay the table
megvendégel|v|to treat to a meal
uzsonnázik|v|to have an afternoon snack
megreggelizik|v|to have one's breakfast
megebédel|v|to have one's lunch
megvacsorázik|v|to have one's dinner
jóllakik|v|to eat one's fill
fogyókúrázik|v|to be on a diet
lefogy|v|to lose weight; to slim down
meghízik|v|to get fat
borozik|v|to drink wine
itat|v|to give a drink to
altat|v|to put to sleep
fürdet|v|to bathe (someone)
öltöztet|v|to dress (someone)
fésül|v|to comb
megfürdik|v|to take a bath
megmosakodik|v|to have a wash
törölközik|v|to dry oneself
sminkel|v|to put on make-up
gombol|v|to button
tereget|v|to hang out the washing
öblít|v|to rinse
felmos|v|to mop
elmos|v|to wash (dishes); to wash away
törölget|v|to dry (dishes); to dust
seper|v|to sweep
szellőztet|v|to air; to ventilate
ágyaz|v|to make the bed
elpakol|v|to tidy away
berendez|v|to furnish
díszít|v|to decorate
feldíszít|v|to decorate; to trim (a tree)
kifest|v|to paint (a room); to colour in
barkácsol|v|to do DIY
összeszerel|v|to assemble
szétszed|v|to take apart
lebont|v|to pull down; to break down
építkezik|v|to build a house
meggyullad|v|to catch fire
csönget|v|to ring the bell
csenget|v|to ring the bell
bekopog|v|to knock at the door
locsol|v|to water; to sprinkle
kapál|v|to hoe
kaszál|v|to scythe; to mow
metsz|v|to prune; to cut
szüretel|v|to harvest (grapes)
tenyészt|v|to breed
legel|v|to graze
nyávog|v|to miaow
csipog|v|to chirp; to beep
kukorékol|v|to crow
sétáltat|v|to take for a walk
hervad|v|to wither
széttép|v|to tear up
villámlik|v|to flash with lightning
`;
