// The rest of the old Kingdom, by the country that each place is in today.
const now = (country, kind, places) => ({ country, kind, kingdom: true, ...places });

export const NEIGHBOURS = [
  now('Szlovákia', 'town', {
    on: `Kassa = Košice / Kaschau; Eperjes = Prešov; Besztercebánya = Banská Bystrica
      Nyitra = Nitra; Zsolna = Žilina; Losonc = Lučenec; Rozsnyó = Rožňava
      Érsekújvár = Nové Zámky; Léva = Levice; Dunaszerdahely = Dunajská Streda; Galánta = Galanta
      Ipolyság = Šahy; Fülek = Fiľakovo; Somorja = Šamorín; Királyhelmec = Kráľovský Chlmec
      Nagykapos = Veľké Kapušany; Lőcse = Levoča; Késmárk = Kežmarok; Bártfa = Bardejov
      Igló = Spišská Nová Ves; Poprád = Poprad; Selmecbánya = Banská Štiavnica
      Körmöcbánya = Kremnica; Homonna = Humenné; Szenc = Senec; Tőketerebes = Trebišov
      Liptószentmiklós = Liptovský Mikuláš; Rózsahegy = Ružomberok; Vágsellye = Šaľa
      Gúta = Kolárovo; Ógyalla = Hurbanovo; Nagymegyer = Veľký Meder; Tornalja = Tornaľa
      Zselíz = Želiezovce; Diószeg = Sládkovičovo; Bős = Gabčíkovo; Aranyosmarót = Zlaté Moravce
      Galgóc = Hlohovec; Szered = Sereď; Szakolca = Skalica; Malacka = Malacky; Szenice = Senica
      Holics = Holíč; Miava = Myjava; Vágújhely = Nové Mesto nad Váhom
      Vágbeszterce = Považská Bystrica; Puhó = Púchov; Privigye = Prievidza; Bajmóc = Bojnice
      Nyitrabánya = Handlová; Csaca = Čadca; Nagybiccse = Bytča; Illava = Ilava
      Námesztó = Námestovo; Breznóbánya = Brezno; Korpona = Krupina; Gyetva = Detva
      Újbánya = Nová Baňa; Nagykürtös = Veľký Krtíš; Kékkő = Modrý Kameň; Nagyrőce = Revúca
      Jolsva = Jelšava; Dobsina = Dobšiná; Tiszolc = Tisovec; Gölnicbánya = Gelnica
      Korompa = Krompachy; Szepesváralja = Spišské Podhradie; Szepesbéla = Spišská Belá
      Ólubló = Stará Ľubovňa; Varannó = Vranov nad Topľou; Szinna = Snina; Sztropkó = Stropkov
      Mezőlaborc = Medzilaborce; Felsővízköz = Svidník; Gálszécs = Sečovce; Szobránc = Sobrance
      Tiszacsernyő = Čierna nad Tisou; Stomfa = Stupava; Szentgyörgy = Svätý Jur
      Garamszentkereszt = Žiar nad Hronom; Ruttka = Vrútky; Girált = Giraltovce; Mecenzéf = Medzev`,
    onOrIn: `Verebély = Vráble`,
    inOrOn: `Nagyszombat = Trnava; Rimaszombat = Rimavská Sobota; Nagymihály = Michalovce
      Modor = Modra`,
    in: `Pozsony = Bratislava / Pressburg; Révkomárom = Komárno; Trencsén = Trenčín
      Zólyom = Zvolen; Párkány = Štúrovo; Turócszentmárton = Martin; Pöstyén = Piešťany
      Bazin = Pezinok; Szepsi = Moldava nad Bodvou; Nagytapolcsány = Topoľčany
      Nagysurány = Šurany; Kisszeben = Sabinov; Alsókubin = Dolný Kubín; Podolin = Podolínec
      Szepesolaszi = Spišské Vlachy; Simony = Partizánske; Dévény = Devín`,
  }),
  now('Szlovákia', 'village', {
    on: `Krasznahorkaváralja = Krásnohorské Podhradie; Pelsőc = Plešivec; Torna = Turňa nad Bodvou
      Jászó = Jasov; Nagyida = Veľká Ida; Bodrogszerdahely = Streda nad Bodrogom; Lelesz = Leles
      Feled = Jesenské; Naszvad = Nesvady; Udvard = Dvory nad Žitavou; Tardoskedd = Tvrdošovce
      Muzsla = Mužla; Köbölkút = Gbelce; Marcelháza = Marcelová; Ekecs = Okoč; Izsa = Iža
      Nagyfödémes = Veľké Úľany; Alsósztregova = Dolná Strehová; Ipolynyék = Vinica`,
    onOrIn: `Deáki = Diakovce; Bátorkeszi = Bátorove Kosihy`,
    in: `Borsi = Borša; Nagytárkány = Veľké Trakany`,
  }),
  now('Szlovákia', 'region', {
    on: `a Felvidék = Upper Hungary; a Mátyusföld = Matúšova zem`,
    in: `a Csallóköz = Žitný ostrov; a Szepesség = Spiš / Zips; Gömör = Gemer; Liptó = Liptov
      Árva = Orava; a Tátra = Tatras`,
  }),
  now('Ukrajna', 'town', {
    on: `Ungvár = Uzhhorod / Uzhgorod / Užhorod; Munkács = Mukachevo / Mukachiv / Munkachevo
    Huszt = Khust
      Nagyszőlős = Vynohradiv / Vinogradov; Técső = Tiachiv; Rahó = Rakhiv; Csap = Chop
      Szolyva = Svaliava; Ilosva = Irshava; Nagyberezna = Velykyi Bereznyi; Volóc = Volovets
      Ökörmező = Mizhhiria; Aknaszlatina = Solotvyno; Kőrösmező = Yasinia; Visk = Vyshkovo
      Királyháza = Korolevo; Tiszaújlak = Vylok; Nagybocskó = Velykyi Bychkiv
      Bustyaháza = Bushtyno; Taracköz = Teresva; Szerednye = Serednie`,
    onOrIn: `Beregszász = Berehove / Beregovo`,
    inOrOn: `Bátyú = Batiovo`,
    in: `Perecseny = Perechyn`,
  }),
  now('Ukrajna', 'village', {
    on: `Nagybereg = Velyki Berehy; Salánk = Shalanky; Tiszapéterfalva = Pyiterfolvo; Gát = Hat
      Beregrákos = Rakoshyno; Alsóverecke = Nyzhni Vorota`,
    inOrOn: `Szürte = Siurte`,
    in: `Nagydobrony = Velyka Dobron; Mezőkaszony = Koson; Mezővári = Vary; Dercen = Dertsen`,
  }),
  now('Ukrajna', 'region', { on: `Kárpátalja = Transcarpathia / Zakarpattia / Subcarpathia` }),
  now('Szerbia', 'town', {
    on: `Szabadka = Subotica; Újvidék = Novi Sad; Zenta = Senta; Nagybecskerek = Zrenjanin
      Magyarkanizsa = Kanjiža; Óbecse = Bečej; Topolya = Bačka Topola; Ada; Nagykikinda = Kikinda
      Pancsova = Pančevo; Versec = Vršac; Törökkanizsa = Novi Kneževac; Törökbecse = Novi Bečej
      Csóka = Čoka; Kúla = Kula; Verbász = Vrbas; Szenttamás = Srbobran; Hódság = Odžaci
      Palánka = Bačka Palanka; Bács = Bač; Titel; Zsablya = Žabalj; Antalfalva = Kovačica
      Pétervárad = Petrovaradin; Karlóca = Sremski Karlovci; Szávaszentdemeter = Sremska Mitrovica
      Árpatarló = Ruma; Palics = Palić; Módos = Jaša Tomić; Alibunár = Alibunar
      Cservenka = Crvenka`,
    inOrOn: `Fehértemplom = Bela Crkva`,
    in: `Zombor = Sombor; Apatin; Temerin; Zimony = Zemun`,
  }),
  now('Szerbia', 'village', {
    on: `Horgos = Horgoš; Martonos = Martonoš; Kishegyes = Mali Iđoš; Bácsfeketehegy = Feketić
      Mohol = Mol; Péterréve = Bačko Petrovo Selo; Bácsföldvár = Bačko Gradište
      Csantavér = Čantavir; Bajmok; Hajdújárás = Hajdukovo; Ómoravica = Stara Moravica
      Pacsér = Pačir; Bajsa = Bajša; Doroszló = Doroslovo; Gombos = Bogojevo; Kupuszina = Kupusina
      Muzslya = Mužlja; Torontálvásárhely = Debeljača; Székelykeve = Skorenovac
      Magyarcsernye = Nova Crnja; Oromhegyes = Trešnjevac
      Tornyos = Tornjoš; Kevevára = Kovin`,
    inOrOn: `Tóthfalu = Totovo Selo`,
    in: `Bezdán = Bezdan`,
  }),
  now('Szerbia', 'region', {
    on: `a Délvidék = Southern Hungary before 1920`,
    in: `a Vajdaság = Vojvodina; Bácska = Bačka; a Bánát = Banat; a Bánság = Banat
      a Szerémség = Syrmia / Srem`,
  }),
  now('Horvátország', 'town', {
    on: `Eszék = Osijek; Varasd = Varaždin; Csáktornya = Čakovec; Kapronca = Koprivnica
      Újlak = Ilok; Belovár = Bjelovar; Verőce = Virovitica; Pozsega = Požega; Sziszek = Sisak
      Vukovár = Vukovar; Pélmonostor = Beli Manastir; Diakovár = Đakovo; Daruvár = Daruvar
      Perlak = Prelog; Kőrös = Križevci; Valpó = Valpovo
      Vinkovce = Vinkovci`,
    inOrOn: `Bród = Slavonski Brod`,
    in: `Zágráb = Zagreb; Fiume = Rijeka; Károlyváros = Karlovac; Zengg = Senj`,
  }),
  now('Horvátország', 'village', {
    on: `Vörösmart = Zmajevac; Kopács = Kopačevo; Laskó = Lug; Csúza = Suza; Bellye = Bilje
      Dárda = Darda; Hercegszöllős = Kneževi Vinogradi; Kórógy = Korođ; Kiskőszeg = Batina
      Szentlászló = Laslovo`,
  }),
  now('Horvátország', 'region', {
    in: `Szlavónia = Slavonia; a Muraköz = Međimurje; a Drávaszög = Croatian Baranja`,
  }),
  now('Szlovénia', 'town', {
    on: `Lendva = Lendava; Dobronak = Dobrovnik; Őrihodos = Hodoš; Belatinc = Beltinci`,
    inOrOn: `Muraszombat = Murska Sobota`,
  }),
  now('Szlovénia', 'region', { on: `a Muravidék = Prekmurje` }),
  now('Ausztria', 'town', {
    on: `Felsőpulya = Oberpullendorf; Németújvár = Güssing; Pinkafő = Pinkafeld; Ruszt = Rust
      Rohonc = Rechnitz; Gyanafalva = Jennersdorf; Városszalónak = Stadtschlaining
      Léka = Lockenhaus; Fraknó = Forchtenstein; Borostyánkő = Bernstein
      Sopronkeresztúr = Deutschkreutz; Őrisziget = Siget in der Wart; Lakompak = Lackenbach`,
    inOrOn: `Felsőőr = Oberwart; Alsóőr = Unterwart; Nezsider = Neusiedl am See`,
    in: `Kismarton = Eisenstadt; Nagymarton = Mattersburg; Köpcsény = Kittsee; Doborján = Raiding
      Boldogasszony = Frauenkirchen`,
  }),
  now('Ausztria', 'region', { on: `az Őrvidék = Burgenland`, in: `Burgenland` }),
];
