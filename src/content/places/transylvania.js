// The part of the old Kingdom that is in Romania: Transylvania, the Partium and the eastern Banat.
const IN_ROMANIA = { country: 'Románia', kingdom: true };

export const TRANSYLVANIA = [
  {
    ...IN_ROMANIA,
    kind: 'town',
    on: `Kolozsvár = Cluj-Napoca / Cluj / Klausenburg; Nagyvárad = Oradea / Grosswardein; Arad
      Temesvár = Timișoara; Marosvásárhely = Târgu Mureș / Tirgu Mures; Nagybánya = Baia Mare
      Zilah = Zalău; Dés = Dej; Torda = Turda; Nagyenyed = Aiud; Gyulafehérvár = Alba Iulia
      Déva = Deva; Vajdahunyad = Hunedoara; Segesvár = Sighișoara; Medgyes = Mediaș
      Beszterce = Bistrița; Szováta = Sovata; Székelyudvarhely = Odorheiu Secuiesc
      Sepsiszentgyörgy = Sfântu Gheorghe; Kézdivásárhely = Târgu Secuiesc; Kovászna = Covasna
      Gyergyószentmiklós = Gheorgheni; Barót = Baraolt
      Máramarossziget = Sighetu Marmației / Sighet; Nagyszalonta = Salonta; Lugos = Lugoj
      Karánsebes = Caransebeș; Resicabánya = Reșița; Fogaras = Făgăraș; Szászsebes = Sebeș
      Balázsfalva = Blaj; Szamosújvár = Gherla; Bánffyhunyad = Huedin
      Aranyosgyéres = Câmpia Turzii; Marosludas = Luduș; Radnót = Iernut; Marosújvár = Ocna Mureș
      Székelykeresztúr = Cristuru Secuiesc; Szentegyháza = Vlăhița; Tusnádfürdő = Băile Tușnad
      Borszék = Borsec; Maroshévíz = Toplița; Balánbánya = Bălan
      Erdőszentgyörgy = Sângeorgiu de Pădure; Nagysármás = Sărmașu; Nyárádtő = Ungheni
      Szilágysomlyó = Șimleu Silvaniei; Zsibó = Jibou; Tasnád = Tășnad; Margitta = Marghita
      Érmihályfalva = Valea lui Mihai; Székelyhíd = Săcueni; Élesd = Aleșd; Belényes = Beiuș
      Vaskoh = Vașcău; Erdőd = Ardud; Szinérváralja = Seini; Felsőbánya = Baia Sprie
      Kapnikbánya = Cavnic; Magyarlápos = Târgu Lăpuș; Borsa = Borșa; Felsővisó = Vișeu de Sus
      Nagysomkút = Șomcuta Mare; Naszód = Năsăud; Óradna = Rodna; Abrudbánya = Abrud
      Zalatna = Zlatna; Topánfalva = Câmpeni; Tövis = Teiuș; Brád = Brad; Hátszeg = Hațeg
      Petrilla = Petrila; Vízakna = Ocna Sibiului; Nagydisznód = Cisnădie; Szentágota = Agnita
      Kiskapus = Copșa Mică; Feketehalom = Codlea; Barcarozsnyó = Râșnov
      Zernest = Zărnești; Lippa = Lipova; Pécska = Pecica; Nagylak = Nădlac
      Kisjenő = Chișineu-Criș; Borosjenő = Ineu; Pankota = Pâncota; Borossebes = Sebiș
      Kürtös = Curtici; Újszentanna = Sântana; Nagyszentmiklós = Sânnicolau Mare
      Zsombolya = Jimbolia; Detta = Deta; Buziásfürdő = Buziaș; Facsád = Făget; Gátalja = Gătaia
      Temesrékas = Recaș; Csák = Ciacova; Orsova = Orșova; Oravicabánya = Oravița
      Herkulesfürdő = Băile Herculane; Boksánbánya = Bocșa; Újmoldova = Moldova Nouă
      Stájerlakanina = Anina; Nándorhegy = Oțelu Roșu`,
    inOrOn: `Csíkszereda = Miercurea Ciuc; Nyárádszereda = Miercurea Nirajului
      Szászváros = Orăștie; Erzsébetváros = Dumbrăveni; Négyfalu = Săcele; Piski = Simeria
      Szilágycseh = Cehu Silvaniei; Avasfelsőfalu = Negrești-Oaș; Kőhalom = Rupea`,
    in: `Brassó = Brașov / Kronstadt; Nagyszeben = Sibiu / Hermannstadt; Nagykároly = Carei
      Szatmárnémeti = Satu Mare; Szászrégen = Reghin; Dicsőszentmárton = Târnăveni
      Petrozsény (zsény?) = Petroșani; Lupény = Lupeni; Vulkán = Vulcan
      Bethlen (betlen) = Beclean`,
  },
  {
    ...IN_ROMANIA,
    kind: 'village',
    on: `Parajd = Praid; Korond = Corund; Farkaslaka = Lupeni; Zetelaka = Zetea; Torockó = Rimetea
      Szék = Sic; Kőrösfő = Izvoru Crișului; Kalotaszentkirály = Sâncraiu; Válaszút = Răscruci
      Bonchida = Bonțida; Kolozs = Cojocna; Csíksomlyó = Șumuleu Ciuc; Madéfalva = Siculeni
      Csíkszentdomokos = Sândominic; Csíkkarcfalva = Cârța; Gyimesközéplok = Lunca de Jos
      Gyergyóremete = Remetea; Gyergyószárhegy = Lăzarea; Bözöd = Bezid; Makfalva = Ghindari
      Gernyeszeg = Gornești; Mezőbánd = Band; Nagyajta = Aita Mare; Torja = Turia; Bereck = Brețcu
      Kőröspatak = Valea Crișului; Árkos = Arcuș; Kraszna = Crasna; Sarmaság = Șărmășag
      Hadad = Hodod; Érmindszent = Ady Endre; Bihardiószeg = Diosig; Szalacs = Sălacea
      Mezőtelegd = Tileagd; Koltó = Coltău; Aknasugatag = Ocna Șugatag; Világos = Șiria
      Verespatak = Roșia Montană; Törcsvár = Bran; Kisiratos = Dorobanți; Végvár = Tormac
      Székelyderzs = Dârjiu; Csíkszentkirály = Sâncrăieni
      Csíkszentimre = Sântimbru; Csíkszépvíz = Frumoasa; Kézdiszentlélek = Sânzieni
      Illyefalva = Ilieni; Nagygalambfalva = Porumbenii Mari; Marosvécs = Brâncovenești
      Érkeserű = Cheșereu; Szatmárhegy = Viile Satu Mare; Hosszúmező = Câmpulung la Tisa
      Ötvösd = Otvești; Majláthfalva = Mailat; Nagyzerénd = Zerind`,
    onOrIn: `Mezőfény = Foieni`,
    inOrOn: `Gyalu = Gilău`,
    in: `Halmi = Halmeu; Lázári = Lazuri; Uzon = Ozun; Csernáton = Cernat
      Csíkszentmárton = Sânmartin; Érsemjén = Șimian; Kaplony = Căpleni
      Zágon = Zagon; Ditró = Ditrău; Gyergyóalfalu = Joseni; Magyarigen = Ighiu`,
  },
  {
    ...IN_ROMANIA,
    kind: 'region',
    on: `Kalotaszeg = Țara Călatei; Háromszék = Trei Scaune; Udvarhelyszék = Odorhei Seat
      Marosszék = Mureș Seat; Aranyosszék = Arieș Seat; a Székelyföld = Székely Land / Szeklerland
      a Szászföld = Saxon Land; az Érmellék = Valea Ierului; Erdővidék = Baraolt Basin
      a Mezőség = Transylvanian Plain; a Sóvidék = Salt Region`,
    in: `Erdély = Transylvania / Ardeal; a Partium (parcium); Máramaros = Maramureș; Bihar = Bihor
      Észak-Erdély = Northern Transylvania; a Barcaság = Burzenland / Țara Bârsei; Csík = Ciuc
      a Szilágyság = Sălaj; Gyergyó = Giurgeu; Gyimes = Ghimeș; Szatmár = Satu Mare region`,
  },
  {
    ...IN_ROMANIA,
    kind: 'county',
    in: `Hargita megye = Harghita County; Kovászna megye = Covasna County
      Maros megye = Mureș County; Fehér megye = Alba County`,
  },
];
