export const YOU = `
# name | What is your name? | birthName spellName
Mi a neve? / Hogy hívják? / Megmondaná a teljes nevét? / Kérem a vezetéknevét és a keresztnevét!
> neve = your name; hívják = they call you; nevét = your name

# spellName | Would you spell your name?
Betűzné a nevét? / Hogyan írja a vezetéknevét? / Kérem, mondja el betűnként a nevét!
> betűz = spell; hogyan írja = how do you write; betűnként = letter by letter

# birthName | What was your name at birth? | name
Mi a születési neve? / Milyen néven született? / Születésekor is ez volt a neve?
> születési neve = your birth name; milyen néven = under what name; születésekor = at your birth

# birthDate | When were you born? | birthday age
Mikor született? / Mi a születési dátuma? / Megmondaná a születési idejét? / Melyik évben, hónapban és napon született?
> mikor = when; született = you were born; születési = of birth

# birthPlace | Where were you born?
Hol született? / Mi a születési helye? / Melyik településen született?
> hol = where; születési helye = your place of birth; településen = in which town or village

# age | How old are you? | birthDate
Hány éves? / Mennyi idős? / Megkérdezhetem az életkorát?
> hány éves = how many years old; mennyi idős = how old; életkor = age

# birthday | When is your birthday? | birthDate
Mikor van a születésnapja? / Melyik napon ünnepli a születésnapját? / Hányadikán van a születésnapja?
> születésnap = birthday; hányadikán = on which day of the month

# citizenship | What is your citizenship?
Milyen állampolgár? / Mi az állampolgársága? / Melyik ország állampolgára?
> állampolgár = citizen; ország = country

# nativeLanguage | What is your native language? | homeLanguage languages
Mi az anyanyelve? / Milyen anyanyelvű? / Melyik nyelvet tanulta meg először?
> anyanyelv = mother tongue; először = first

# introduction | Please introduce yourself. | *
Kérem, mutatkozzon be! / Meséljen magáról! / Mondana néhány szót önmagáról?
> mutatkozzon be = introduce yourself; magáról = about yourself; meséljen = tell me
`;

export const HOME = `
# home | Where do you live? | address homeSince homeTown dwelling
Hol lakik? / Hol él jelenleg? / Melyik településen lakik?
> hol = where; lakik = you live; él = you live

# address | What is your address? | home
Mi a lakcíme? / Megmondaná a pontos címét? / Milyen címen lakik?
> cím = address

# homeSince | How long have you lived where you do now?
Mióta él a mostani lakóhelyén? / Hány éve lakik ott, ahol most él? / Régóta lakik ugyanott?
> mióta = since when; hány éve = for how many years; régóta = for a long time

# homeTown | What is the place where you live like? | homeLikes dwelling
Milyen hely az, ahol lakik? / Meséljen a lakóhelyéről! / Hogyan mutatná be a települést, ahol él?
> milyen = what … like; lakóhely = place of residence; település = town or village

# homeLikes | What do you like about the place where you live? | homeTown
Mit szeret a lakóhelyében? / Miért szeret ott élni, ahol lakik? / Mi tetszik Önnek a környéken, ahol lakik?
> szeret = you like; tetszik = pleases; környék = neighbourhood

# dwelling | Do you live in a house or a flat? | homeTown
Házban vagy lakásban lakik? / Milyen az otthona? / Lakása van, vagy családi házban él?
> házban = in a house; lakás = flat; otthona = your home

# household | Who do you live with? | maritalStatus
Kivel él együtt? / Egyedül lakik? / Kik élnek Önnel egy háztartásban?
> kivel = with whom; egyedül = alone; háztartás = household
`;
