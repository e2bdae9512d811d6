export const PARTNER = `
# maritalStatus | What is your marital status? | household married wedding latePartner partner spouse
Mi a családi állapota? / Házas? / Házasságban él?
> családi állapot = marital status; házas = married

# partnerName | What is the name of {who}?
Hogy hívják {whom}? / Mi {who} neve? / Megmondaná {who} nevét?
> hívják = they call; neve = name; nevét = name

# partnerBorn | When was {who} born?
Mikor született {who}? / Mi {who} születési dátuma? / Tudja, melyik évben született {who}?
> mikor = when; születési dátum = date of birth; melyik évben = in which year

# partnerBirthplace | Where was {who} born?
Hol született {who}? / Mi {who} születési helye? / Melyik településen született {who}?
> hol = where; születési helye = place of birth; településen = in which town or village

# partnerJob | What does {who} do?
Mivel foglalkozik {who}? / Mi {who} foglalkozása? / Mit dolgozik {who}?
> foglalkozik = does for a living; foglalkozása = occupation; dolgozik = works

# partnerCitizenship | What is the citizenship of {who}? | spouseCitizenship
Milyen állampolgár {who}? / Mi {who} állampolgársága? / Melyik ország állampolgára {who}?
> állampolgár = citizen

# partnerMet | How did you meet {who}?
Hogyan ismerkedett meg {withWhom}? / Hol és mikor ismerte meg {whom}? / Mesélje el, hogyan találkozott először {withWhom}!
> ismerkedett meg = you got to know; ismerte meg = you met; találkozott = you met

# partnerHungarian | Does {who} speak Hungarian? | homeLanguage hungarianWith
Beszél {who} magyarul? / Tud {who} magyarul? / Mennyire ért {who} magyarul?
> magyarul = in Hungarian; tud = knows how to; ért = understands

# homeLanguage | What language do you speak with each other? | hungarianWith languages
Milyen nyelven beszélnek egymással? / Melyik nyelvet használják otthon? / Otthon magyarul beszélnek egymással?
> egymással = with each other; otthon = at home; nyelv = language

# wedding | When and where did you marry? | marriedSince
Mikor és hol házasodtak össze? / Mikor volt az esküvőjük? / Hol és mikor kötöttek házasságot?
> házasodtak össze = you married; esküvő = wedding; kötöttek házasságot = you married

# marriedSince | How long have you been married? | wedding
Mióta házasok? / Hány éve élnek házasságban? / Mennyi ideje tart a házasságuk?
> mióta = since when; hány éve = for how many years; mennyi ideje = for how long

# latePartner | When did {who} die?
Mikor halt meg {who}? / Mikor hunyt el {who}? / Mikor veszítette el {whom}?
> halt meg = died; hunyt el = passed away; veszítette el = you lost

# spouseCitizenship | Since when has {who} been a Hungarian citizen? | partnerCitizenship
Mióta magyar állampolgár {who}? / Hogyan lett {who} magyar állampolgár? / Születése óta magyar állampolgár {who}?
> mióta = since when; lett = became; születése óta = from birth

# spouseFamily | Where does the family of {who} live? | relativesInHungary
Hol él {who} családja? / Hol laknak {who} rokonai? / Melyik településen él {who} családja?
> családja = family; rokonai = relatives
`;

export const CHILDREN = `
# children | Do you have children? | child grandchildren household
Van gyereke? / Vannak gyermekei? / Született gyermeke?
> gyerek = child; gyermek = child, more formally

# childNames | What are your children called?
Hogy hívják a gyerekeit? / Mi a gyermekei neve? / Megmondaná a gyerekei nevét?
> hívják = they call; neve = name; nevét = name

# childName | What is the name of {who}?
Hogy hívják {whom}? / Mi {who} neve? / Milyen nevet adott {toWhom}?
> hívják = they call; neve = name; nevet adott = you named

# childAge | How old is {who}?
Hány éves {who}? / Mennyi idős {who}? / Megmondaná {who} életkorát?
> hány éves = how many years old; mennyi idős = how old; életkor = age

# childBirthplace | Where was {who} born?
Hol született {who}? / Mi {who} születési helye? / Melyik településen jött világra {who}?
> hol = where; születési helye = place of birth; jött világra = came into the world

# childDoes | What does {who} do?
Mit csinál {who}? / Mivel tölti a napjait {who}? / Mivel foglalkozik mostanában {who}?
> mit csinál = what does … do; tölti = spends; foglalkozik = is busy with

# childrenHungarian | Do your children speak Hungarian? | hungarianWith
Beszélnek a gyerekei magyarul? / Tudnak magyarul a gyermekei? / A gyerekei is értenek magyarul?
> magyarul = in Hungarian; tudnak = they know how to; értenek = they understand

# childHungarian | Does {who} speak Hungarian? | hungarianWith
Beszél {who} magyarul? / Tud {who} magyarul? / {who} is ért magyarul?
> magyarul = in Hungarian; tud = knows how to; ért = understands

# grandchildren | Do you have grandchildren?
Van unokája? / Vannak már unokái? / Született már unokája?
> unokája = your grandchild; unokái = your grandchildren
`;

export const PARENTS = `
# parentsAlive | Are your parents living? | parent ancestor household
Élnek még a szülei? / Megvannak még a szülei? / Él még az édesanyja és az édesapja?
> szülei = your parents; él = is alive; megvannak = are still with us

# motherBirthName | What is your mother's birth name? | ancestorName
Mi az édesanyja születési neve? / Anyja neve? / Mi az édesanyja leánykori neve?
> anyja = your mother; születési neve = birth name; leánykori = maiden

# fatherName | What is your father's name? | ancestorName
Mi az édesapja neve? / Apja neve? / Megmondaná az édesapja teljes nevét?
> apja = your father

# parentBorn | When was {who} born? | parentAge
Mikor született {who}? / Mi {who} születési dátuma? / Melyik évben született {who}?
> mikor = when; születési dátum = date of birth; melyik évben = in which year

# parentBirthplace | Where was {who} born?
Hol született {who}? / Honnan származik {who}? / Mi {who} születési helye?
> hol = where; honnan származik = where … comes from; születési helye = place of birth

# parentAge | How old is {who}? | parentBorn
Hány éves {who}? / Mennyi idős {who}? / Megmondaná {who} életkorát?
> hány éves = how many years old; mennyi idős = how old; életkor = age

# parentHome | Where does {who} live? | household
Hol él {who}? / Hol lakik most {who}? / Melyik településen lakik {who}?
> él = lives; lakik = lives

# parentJob | What does {who} do?
Mivel foglalkozik {who}? / Mi {who} foglalkozása? / Dolgozik még {who}?
> foglalkozik = does for a living; foglalkozása = occupation; dolgozik = works

# parentPastJob | What did {who} do for a living?
Mivel foglalkozott {who}? / Mi volt {who} foglalkozása? / Mit dolgozott {who}?
> foglalkozott = did for a living; foglalkozása = occupation; dolgozott = worked

# parentDied | When did {who} die?
Mikor halt meg {who}? / Mikor hunyt el {who}? / Mikor veszítette el {whom}?
> halt meg = died; hunyt el = passed away; veszítette el = you lost

# siblings | Do you have brothers or sisters? | sibling
Van testvére? / Vannak testvérei? / Hányan vannak testvérek?
> testvér = brother or sister

# siblingNames | What [is your sibling|are your siblings] called?
Hogy hívják a [testvérét|testvéreit]? / Mi a [testvére|testvérei] neve? / Megmondaná a [testvére|testvérei] nevét?
> hívják = they call; testvér = brother or sister

# siblingsHome | Where [does your sibling|do your siblings] live?
Hol [él a testvére|élnek a testvérei]? / Merre [lakik a testvére|laknak a testvérei]? / A közelben [lakik a testvére|laknak a testvérei]?
> hol = where; merre = whereabouts; a közelben = nearby
`;
