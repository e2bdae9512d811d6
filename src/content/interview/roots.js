export const ROOTS = `
# basis | On what ground are you applying? | whyCitizen ancestor spouseCitizenship partnerCitizenship married
Milyen alapon kéri az állampolgárságot? / Mi a kérelme jogalapja? / Származás vagy házasság alapján kéri a honosítást?
> alap = ground, basis; származás = descent; honosítás = naturalisation

# ancestorWho | Who was Hungarian in your family? | ancestor basis
Ki volt magyar a családjában? / Melyik felmenője volt magyar állampolgár? / Kinek a révén magyar származású?
> felmenő = ancestor; családjában = in your family; kinek a révén = through whom

# ancestorName | What [is|was] the name of {who}? | motherBirthName fatherName
Hogy [hívják|hívták] {whom}? / Mi [|volt ]{who} neve? / Megmondaná {who} teljes nevét?
> hív = call; neve = name; nevét = name

# ancestorBorn | When was {who} born?
Mikor született {who}? / Melyik évben született {who}? / Tudja {who} születési dátumát?
> mikor = when; melyik évben = in which year; születési dátum = date of birth

# ancestorBirthplace | Where was {who} born? | ancestorTownNow
Hol született {who}? / Honnan [származik|származott] {who}? / Melyik településen született {who}?
> hol = where; honnan = from where; településen = in which town or village

# ancestorTownNow | Which country is your ancestor's birthplace in today?
Melyik országban van ma a felmenője szülőhelye? / Hová tartozik ma az a település, ahol a felmenője született? / A mai Magyarország területén van a felmenője szülőhelye?
> szülőhely = birthplace; tartozik = belongs; területén = on the territory of

# ancestorLine | How is {who} related to you? | ancestorWho
Milyen rokonságban [van|volt] Önnel {who}? / Hogyan kapcsolódik Önhöz {who}? / Vezesse le a származását! Kezdje {withWhom}!
> rokonság = kinship; kapcsolódik = is connected; vezesse le = trace

# ancestorJob | What did {who} do for a living?
Mivel foglalkozott {who}? / Mi volt {who} foglalkozása? / Miből élt {who}?
> foglalkozott = did for a living; foglalkozása = occupation; miből élt = what … lived on

# ancestorLeft | When did {who} emigrate, and where to?
Mikor és hová vándorolt ki {who}? / Mikor hagyta el {who} a szülőföldjét? / Mikor költözött külföldre {who}?
> vándorolt ki = emigrated; hagyta el = left; külföldre = abroad

# ancestorWhyLeft | Why did {who} leave?
Miért vándorolt ki {who}? / Miért hagyta el {who} a szülőföldjét? / Mi volt az oka, hogy {who} külföldre ment?
> miért = why; oka = the reason

# ancestorDied | When did {who} die?
Mikor halt meg {who}? / Mikor hunyt el {who}? / Meddig élt {who}?
> halt meg = died; hunyt el = passed away; meddig élt = until when … lived

# ancestorKnew | Did you know {who}?
Ismerte {whom}? / Találkozott személyesen {withWhom}? / Vannak közös emlékei {withWhom}?
> ismer = know; személyesen = in person; emlékei = your memories

# ancestorLanguage | [Does|Did] {who} speak Hungarian? | hungarianWith
[Beszél|Beszélt] {who} magyarul? / [Tud|Tudott] {who} magyarul? / [Használja|Használta] {who} a magyar nyelvet?
> magyarul = in Hungarian; magyar nyelvet = the Hungarian language

# ancestorDocuments | What papers prove your descent? | certificate translation
Milyen iratokkal tudja igazolni a származását? / Milyen okiratai vannak a felmenőjéről? / Mivel bizonyítja, hogy a felmenője magyar volt?
> igazolni = to prove; okirat = official paper; bizonyítja = you prove

# traditions | What Hungarian traditions do you keep? | easter stNicholas favouriteFood
Milyen magyar hagyományokat őriz? / Vannak magyar szokások a családjában? / Hogyan ápolja a magyar hagyományokat?
> hagyomány = tradition; szokások = customs
`;

export const MOTIVES = `
# visited | Have you been to Hungary? | lastVisit placesSeen favouritePlace nextVisit home
Járt már Magyarországon? / Volt már valaha Magyarországon? / Hányszor járt eddig Magyarországon?
> járt = you have been; valaha = ever; hányszor = how many times

# lastVisit | When were you last in Hungary?
Mikor járt utoljára Magyarországon? / Mikor volt legutóbb Magyarországon? / Mikor volt az utolsó magyarországi útja?
> utoljára = last; legutóbb = most recently; utolsó = last

# placesSeen | Where have you been in Hungary? | favouritePlace cities sights
Merre járt Magyarországon? / Milyen magyarországi helyeket látott? / Hová jutott el eddig Magyarországon?
> merre = whereabouts; helyeket = places; jutott el = you got to

# favouritePlace | Which place did you like best? | homeLikes
Melyik hely tetszett a legjobban? / Mi a kedvenc helye Magyarországon? / Hol érezte magát a legjobban Magyarországon?
> tetszett = pleased you; kedvenc = favourite; a legjobban = best

# relativesInHungary | Do you have relatives in Hungary? | spouseFamily parentHome siblingsHome
Vannak rokonai Magyarországon? / Él valaki a családjából Magyarországon? / Van magyarországi hozzátartozója?
> rokonai = your relatives; családjából = of your family; hozzátartozó = relative

# nextVisit | When will you next go to Hungary? | plans moving
Mikor utazik legközelebb Magyarországra? / Tervez utazást Magyarországra? / Mikor lesz a következő magyarországi útja?
> legközelebb = next time; tervez = you plan; következő = next

# whyCitizen | Why would you like to be a Hungarian citizen? | basis plans moving ancestorWho relativesInHungary
Miért szeretne magyar állampolgár lenni? / Miért kéri a magyar állampolgárságot? / Miért fontos Önnek az állampolgárság? / Mi indította arra, hogy beadja a kérelmet?
> miért = why; fontos = important; mi indította = what moved you

# plans | What are your plans once you are a citizen? | moving nextVisit oath laterToday
Mik a tervei, ha megkapja az állampolgárságot? / Mit fog csinálni magyar állampolgárként? / Hogyan képzeli el a jövőjét?
> tervei = your plans; mit fog csinálni = what will you do; jövő = future

# moving | Would you like to move to Hungary? | plans whyCitizen
Szeretne Magyarországra költözni? / Tervezi, hogy Magyarországon fog élni? / Gondolt már arra, hogy letelepedjen Magyarországon?
> költözni = to move; élni = to live; letelepedjen = settle
`;
