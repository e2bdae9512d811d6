const IN_HUNGARY = { country: 'Magyarország', kingdom: true };

/** Each is both a *megye* and a *vármegye*, as they were called before 1950 and are again. */
const COUNTIES = `Bács-Kiskun Baranya Békés Borsod-Abaúj-Zemplén Csongrád-Csanád Fejér
  Győr-Moson-Sopron Hajdú-Bihar Heves Jász-Nagykun-Szolnok Komárom-Esztergom Nógrád Pest Somogy
  Szabolcs-Szatmár-Bereg Tolna Vas Veszprém Zala`;

const OLD_COUNTIES = `Abaúj-Torna Alsó-Fehér Arad Árva Bács-Bodrog Bars Bereg Beszterce-Naszód Bihar
  Borsod Brassó Csanád Csík Csongrád Esztergom Fogaras Gömör Győr Hajdú Háromszék Hont Hunyad
  Kis-Küküllő Kolozs Komárom Krassó-Szörény Liptó Máramaros Maros-Torda Moson Nagy-Küküllő Nyitra
  Pest-Pilis-Solt-Kiskun Pozsony Sáros Sopron Szabolcs Szatmár Szeben Szepes Szilágy Szolnok-Doboka
  Temes Torda-Aranyos Torontál Trencsén Turóc Udvarhely Ugocsa Ung Zemplén Zólyom`;

const DISTRICTS = `I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX XX XXI XXII
  XXIII`;

const rowsOf = (names, row) => names.split(/\s+/).map(row).join(';');
const county = (name) => `${name} megye = ${name} County; ${name} vármegye = ${name} County`;
const district = (numeral) =>
  `${/^(I|V)$/.test(numeral) ? 'az' : 'a'} ${numeral}. kerület = District ${numeral} of Budapest`;

export const HUNGARY = [
  {
    ...IN_HUNGARY,
    kind: 'town',
    on: `Budapest; Aba; Abádszalók; Abaújszántó; Ács; Ajak; Ajka; Albertirsa; Alsózsolca; Aszód
      Bábolna; Bácsalmás; Baja; Baktalórántháza; Balassagyarmat; Balatonboglár; Balatonföldvár
      Balatonfüred; Balatonfűzfő; Balatonkenese; Balatonlelle; Barcs; Bátaszék; Bátonyterenye
      Battonya; Békés; Békéscsaba; Bélapátfalva; Beled; Berhida; Besenyszög; Biatorbágy; Bicske
      Biharkeresztes; Bodajk; Bonyhád; Borsodnádasd; Budakalász; Budakeszi; Budaörs; Bük; Cegléd
      Celldömölk; Cigánd; Csákvár; Csanádpalota; Csepreg; Csongrád; Csorna; Csorvás; Csurgó; Dabas
      Derecske; Dévaványa; Diósd; Dombóvár; Dombrád; Dorog; Dunaföldvár; Dunakeszi; Dunavecse
      Elek; Emőd; Encs; Enying; Érd; Fegyvernek; Fehérgyarmat; Felsőzsolca; Fertőd
      Fertőszentmiklós; Fonyód; Fót; Füzesgyarmat; Göd; Gödöllő; Gönc; Gyál; Gyomaendrőd; Gyömrő
      Gyöngyös; Gyöngyöspata; Gyönk; Gyula; Hajdúdorog; Hajdúhadház; Hajdúnánás; Hajdúszoboszló
      Hajós; Halásztelek; Herend; Heves; Hévíz; Hódmezővásárhely; Isaszeg; Izsák; Jánoshalma
      Jánosháza; Jánossomorja; Jászárokszállás; Jászfényszaru; Jászkisér; Kaba; Kadarkút; Kalocsa
      Kaposvár; Kapuvár; Karcag; Kazincbarcika; Kecel; Kecskemét; Kemecse; Kenderes; Kerekegyháza
      Kerepes; Keszthely; Kisbér; Kisköre; Kiskőrös; Kiskunfélegyháza; Kiskunhalas; Kiskunlacháza
      Kiskunmajsa; Kistarcsa; Kistelek; Kisújszállás; Kisvárda; Komló; Kondoros; Körmend; Kőszeg
      Kunhegyes; Kunszentmiklós; Lajosmizse; Létavértes; Letenye; Maglód; Mágocs; Makó; Mándok
      Máriapócs; Martfű; Martonvásár; Mátészalka; Medgyesegyháza; Mélykút; Mezőcsát; Mezőhegyes
      Mezőkeresztes; Mezőkovácsháza; Mezőkövesd; Mezőtúr; Mindszent; Miskolc; Mogyoród; Mohács
      Monor; Mór; Mórahalom; Mosonmagyaróvár; Nádudvar; Nagyatád; Nagyecsed; Nagykanizsa; Nagykáta
      Nagykőrös; Nagymányok; Nagymaros; Nyékládháza; Nyíregyháza; Nyírlugos; Nyírmada; Nyírtelek
      Ócsa; Onga; Orosháza; Ózd; Őriszentpéter; Pacsa; Paks; Pálháza; Pannonhalma; Pápa; Pásztó
      Pécel; Pécs; Pécsvárad; Pétervására; Pilis; Piliscsaba; Pilisvörösvár; Polgár; Pomáz
      Pusztaszabolcs; Putnok; Rácalmás; Ráckeve; Rakamaz; Rákóczifalva; Répcelak; Rétság
      Rudabánya; Sajószentpéter; Sándorfalva; Sárbogárd; Sarkad; Sárospatak; Sárvár; Sásd; Sellye
      Siklós; Simontornya; Siófok; Solt; Soltvadkert; Sülysáp; Sümeg; Szabadszállás; Szarvas
      Százhalombatta; Szeged; Szeghalom; Székesfehérvár; Szekszárd; Szentendre; Szentes
      Szentgotthárd; Szentlőrinc; Szerencs; Szigethalom; Szigetszentmiklós; Szigetvár; Szikszó
      Szob; Szolnok; Szombathely; Tab; Tápiószele; Tapolca; Tát; Tata; Tatabánya; Téglás; Tét
      Tiszacsege; Tiszaföldvár; Tiszafüred; Tiszakécske; Tiszalök; Tolna; Tompa; Tótkomlós; Tököl
      Törökbálint; Törökszentmiklós; Tura; Túrkeve; Újfehértó; Újkígyós; Újszász; Üllő; Vác; Vaja
      Vámospércs; Várpalota; Vasvár; Vecsés; Velence; Vép; Veresegyház; Verpelét; Vésztő; Visegrád
      Zalaegerszeg; Zalakaros; Zalalövő; Zalaszentgrót; Zirc; Zsámbék`,
    onOrIn: `Badacsonytomaj; Balmazújváros; Dunaharaszti; Jászapáti; Lábatlan; Nyergesújfalu
      Sátoraljaújhely`,
    inOrOn: `Bóly; Csenger; Demecser; Devecser; Igal; Nagyhalász; Szendrő`,
    in: `Abony; Adony; Balatonalmádi; Balkány; Berettyóújfalu; Debrecen; Dunaújváros; Dunavarsány
      Edelény; Eger; Ercsi; Esztergom; Füzesabony; Gárdony; Győr; Hajdúböszörmény; Hajdúsámson
      Harkány; Hatvan; Ibrány; Jászberény; Komádi; Komárom; Kozármisleny; Körösladány
      Kunszentmárton; Lébény; Lengyeltóti; Lenti; Lőrinci; Marcali; Mezőberény; Nagybajom
      Nagykálló; Nyíradony; Nyírbátor; Oroszlány; Őrbottyán; Örkény; Polgárdi; Püspökladány
      Sajóbábony; Salgótarján; Sopron; Szécsény; Tamási; Tiszaújváros; Tiszavasvári; Tokaj
      Újhartyán; Vásárosnamény; Veszprém; Villány; Záhony; Zamárdi`,
  },
  {
    ...IN_HUNGARY,
    kind: 'village',
    on: `Hollókő; Aggtelek; Lillafüred; Szilvásvárad; Nagycenk; Solymár; Csömör; Szigliget
      Balatonszárszó; Balatonszemes; Ják; Pákozd; Lakitelek; Parád; Tarcal; Tállya; Nagyszénás
      Pusztavacs; Szatymaz; Algyő; Deszk; Röszke; Üllés; Domaszék; Szegvár; Tápiószecső
      Tápióbicske; Mende; Gomba; Inárcs; Kakucs; Dömsöd; Apaj; Kismaros; Sződliget; Erdőkertes
      Szada; Bag; Kartal; Galgahévíz; Valkó; Páty; Tök; Perbál; Tinnye; Budajenő; Sóskút; Tárnok
      Pázmánd; Sukoró; Agárd; Seregélyes; Cece; Zámoly; Csopak; Alsóörs; Révfülöp; Zánka
      Balatonakarattya; Gyenesdiás; Vonyarcvashegy; Hegyeshalom; Rajka; Fertőrákos; Ágfalva
      Ikervár; Bozsok; Szalafő; Egervár; Böhönye; Segesd; Berzence; Szenna; Orfű; Véménd; Hőgyész
      Fadd; Ozora; Harta; Fajsz; Foktő; Nemesnádudvar; Sükösd; Hercegszántó; Madaras; Kelebia
      Tiszaalpár; Tiszaroff; Cibakháza; Öcsöd; Kengyel; Doboz; Földes; Ököritófülpös; Tiszadada
      Nyírbogát; Tuzsér; Szatmárcseke; Tolcsva; Erdőbénye; Boldva; Jósvafő; Bükkszék; Noszvaj
      Egerszalók; Ecséd; Hort; Buják; Ipolytarnóc; Apc; Atkár; Besence; Bokod
      Csobánka; Dad; Ecser; Farmos; Gelse; Gyarmat; Halimba; Hernád; Kerta; Kimle; Kislőd
      Kunszállás; Makád; Mecsér; Pilismarót; Pilisszántó; Sarud; Szakcs; Tass; Tiszabábolna; Ugod
      Vaskút; Vál; Zomba; Zsombó; Üröm`,
    onOrIn: `Pilisszentiván; Nagyvenyim`,
    inOrOn: `Sirok; Kál`,
    in: `Tihany; Badacsony; Taksony; Úri; Lepsény; Bősárkány; Jászladány; Okány; Sárrétudvari
      Hosszúpályi; Telki; Tahitótfalu; Dunabogdány; Tarján`,
  },
  {
    ...IN_HUNGARY,
    kind: 'district',
    on: `Buda; Pest; Óbuda; Újbuda; Újpest; Kispest; Csepel; Kőbánya; Angyalföld; Kelenföld
      Budafok; Pesterzsébet; Pestszentlőrinc; Pestszentimre; Soroksár; Rákospalota; Rákoskeresztúr
      Mátyásföld; Békásmegyer; Káposztásmegyer; Lágymányos; a Hegyvidék; a Rózsadomb
      a Margitsziget = Margaret Island`,
    in: `Zugló; Ferencváros; Józsefváros; Erzsébetváros; Terézváros; Lipótváros; Újlipótváros
      Krisztinaváros; a Víziváros; Nagytétény; Budatétény; ${rowsOf(DISTRICTS, district)}`,
  },
  { ...IN_HUNGARY, kind: 'county', in: rowsOf(COUNTIES, county) },
  { kind: 'former county', kingdom: true, in: rowsOf(OLD_COUNTIES, county) },
  {
    ...IN_HUNGARY,
    kind: 'region',
    on: `az Alföld = Great Hungarian Plain; a Kisalföld = Little Hungarian Plain; a Hortobágy
      a Balaton = Lake Balaton
      a Dunántúl = Transdanubia; a Tiszántúl; a Mezőföld; a Balaton-felvidék = Balaton Uplands
      Észak-Magyarország = Northern Hungary; Nyugat-Magyarország = Western Hungary
      Kelet-Magyarország = Eastern Hungary; Dél-Magyarország = Southern Hungary
      Közép-Magyarország = Central Hungary; a Dél-Alföld = Southern Great Plain
      az Észak-Alföld = Northern Great Plain; a Dél-Dunántúl = Southern Transdanubia
      a Nyugat-Dunántúl = Western Transdanubia; a Közép-Dunántúl = Central Transdanubia
      Tokaj-Hegyalja; a Palócföld`,
    in: `Baranya; Somogy; Zala; Nógrád; Borsod; Szabolcs; a Hajdúság; a Jászság; a Kiskunság
      a Nagykunság; a Nyírség; az Őrség; az Ormánság; a Szigetköz; a Rábaköz; a Sárköz
      a Bodrogköz; Göcsej; a Dunakanyar = Danube Bend; a Bakony; a Mátra; a Bükk; a Mecsek
      a Börzsöny; a Zemplén`,
  },
];
