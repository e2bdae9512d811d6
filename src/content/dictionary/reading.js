export default `
szakácskönyv|n|cookery book; cookbook
varrógép|n|sewing machine
belülről|adv|from inside
elszaval|v|to recite (a poem)
nyomda|n|printing house; printer's
röplap|n|leaflet; flyer
túlra|adv|to beyond {valamin}
kettévág|v|to cut in two
asztalosműhely|n|joiner's workshop
daru#bird|n|crane (the bird)
továbbrepül|v|to fly on
halastó|n|fishpond
letétel|n|taking (of an oath or exam); putting down
nagyterem|n|great hall; main hall
nevű|adj|named; called
keresztelés|n|baptism; christening
átvehető|adj|ready to be collected
fényképezés|n|taking photographs; photography
érvénytelenítés|n|cancellation (of a document); invalidation
zenetanár|n|music teacher
hazaérkezik|v|to arrive home
nyomtatott|adj|printed; block (of letters)
kelt|adj|[formal] dated (of a letter or document)
húszéves|adj|twenty years old
főosztály|n|department (of a ministry or office)
megküld|v|[formal] to send
szíveskedik|v|[formal] to be so kind as to {-ni}
megkeresés|n|[formal] enquiry; request
egyszerűsített|adj|simplified
tisztelettel|adv|yours faithfully; respectfully
üdvözlettel|adv|with kind regards
szeretettel|adv|with love; warmly
szül.|adj|born (short for született)
sz.|adj|No. (short for számú)
u.|n|St (short for utca)
vajas|adj|buttered; made with butter
kölni|n|eau de cologne
megfogad|v|to vow; to take (advice)
daru|n|crane (the machine)
kivonat|n|extract (from a register); certificate; summary
átvétel|n|collection (of something ready); receipt; takeover
írásbeli|adj|written; in writing
beadvány|n|[formal] submission; petition
vendégszoba|n|guest room; spare room
id.|adj|senior (short for idősebb)
ifj.|adj|junior (short for ifjabb)
özv.|adj|widow of (short for özvegy); widowed
tel.|n|tel. (short for telefon)
ill.|conj|or (short for illetve); respectively
ún.|adj|so-called (short for úgynevezett)
kétharmad|n|two thirds
országház|n|parliament building
keresztelési|adj|baptismal
CD|n|CD; compact disc
afölé|adv|to above that; over that (going there)
efölé|adv|to above this; over this (going there)
afölött|adv|above that
efölött|adv|above this
afelett|adv|above that
efelett|adv|above this
afölül|adv|from above that
efölül|adv|from above this
aközé|adv|to between that; in among that
eközé|adv|to between this; in among this
aközött|adv|between that; among that
eközött|adv|between this; among this
aközt|adv|between that; among that
eközt|adv|between this; among this
aközül|adv|from among that
eközül|adv|from among this
amellé|adv|to beside that
emellé|adv|to beside this
amellől|adv|from beside that
emellől|adv|from beside this
amögé|adv|to behind that
emögé|adv|to behind this
amögött|adv|behind that
amögül|adv|from behind that
emögül|adv|from behind this
aköré|adv|to around that
eköré|adv|to around this
akörül|adv|around that
ekörül|adv|around this
efelé|adv|in this direction
záródik|v|to close (by itself); to end {valamivel}
jogerős|adj|final (of a decision); legally binding
idősotthon|n|old people's home; care home
szóbeli|adj|oral; spoken
pótlóbusz|n|replacement bus
mellékelt|adj|enclosed; attached
legjobbkor|adv|at just the right time
legszívesebben|adv|most of all (of what one likes); preferably
gyakrabban|adv|more often
leggyakrabban|adv|most often
sorjában|adv|in order; one after another
zárva tart|vphr|to be closed (of a shop or office)
nyitva tart|vphr|to be open (of a shop or office)
módjában áll|vphr|[formal] to be in a position to {-ni}
fel-alá|adv|up and down; to and fro
két-három|num|two or three
`;
