export const COUNTRIES = [
  {
    kind: 'country',
    on: `Magyarország = Hungary; Ciprus = Cyprus; Málta = Malta; Izland = Iceland
      Új-Zéland = New Zealand; Madagaszkár = Madagascar; Srí Lanka = Sri Lanka; Tajvan = Taiwan
      Mauritius (mauríciusz); Barbados (barbadosz); Haiti; Szamoa = Samoa; Tonga; Nauru; Tuvalu
      Palau; Vanuatu; Kiribati; Saint Lucia; Dominika = Dominica; a Fülöp-szigetek = Philippines
      a Bahama-szigetek = Bahamas; a Fidzsi-szigetek = Fiji; a Maldív-szigetek = Maldives
      a Marshall-szigetek = Marshall Islands; a Salamon-szigetek = Solomon Islands
      a Seychelle-szigetek = Seychelles; a Comore-szigetek = Comoros
      Saint Kitts és Nevis (névisz) = Saint Kitts and Nevis
      Saint Vincent és a Grenadine-szigetek = Saint Vincent and the Grenadines
      Thaiföld = Thailand; Szváziföld = Eswatini / Swaziland
      Elefántcsontpart = Ivory Coast / Côte d'Ivoire`,
    onOrIn: `Grenada; Antigua és Barbuda = Antigua and Barbuda
      Kelet-Timor = Timor-Leste / East Timor
      São Tomé és Príncipe (prinszipe) = São Tomé and Príncipe`,
    inOrOn: `Jamaica; Pápua Új-Guinea = Papua New Guinea; Trinidad és Tobago = Trinidad and Tobago`,
    in: `Albánia = Albania; Andorra; Ausztria = Austria; Belgium; Bulgária = Bulgaria
      Bosznia-Hercegovina = Bosnia and Herzegovina; Csehország = Czechia / Czech Republic
      Dánia = Denmark; az Egyesült Királyság = United Kingdom / UK; Észtország = Estonia
      Észak-Macedónia = North Macedonia; Fehéroroszország = Belarus / Belarusz
      Finnország = Finland; Franciaország = France; Görögország = Greece
      Hollandia = Netherlands / Holland; Horvátország = Croatia; Írország = Ireland
      Koszovó = Kosovo; Lengyelország = Poland; Lettország = Latvia; Liechtenstein (lihtenstejn)
      Litvánia = Lithuania; Luxemburg = Luxembourg; Moldova; Monaco; Montenegró = Montenegro
      Németország = Germany; Norvégia = Norway; Olaszország = Italy; Oroszország = Russia
      Portugália = Portugal; Románia = Romania; San Marino; Spanyolország = Spain
      Svájc = Switzerland; Svédország = Sweden; Szerbia = Serbia; Szlovákia = Slovakia
      Szlovénia = Slovenia; Törökország = Turkey / Türkiye; Ukrajna = Ukraine
      a Vatikán = Vatican City; Anglia = England; Skócia = Scotland; Wales (velsz)
      Észak-Írország = Northern Ireland; Nagy-Britannia = Great Britain / Britain
      az Egyesült Államok = United States / USA / US
      az Amerikai Egyesült Államok = United States of America; Kanada = Canada; Mexikó = Mexico
      Argentína = Argentina; Belize- (beliz); Bolívia = Bolivia; Brazília = Brazil; Chile (csile)
      Costa Rica; a Dominikai Köztársaság = Dominican Republic; Ecuador; Guatemala; Guyana
      Honduras (hondurasz); Kolumbia = Colombia; Kuba = Cuba; Nicaragua; Panama
      Paraguay (paraguaj); Peru; Salvador = El Salvador; Suriname- (szurinám); Uruguay (uruguaj)
      Venezuela; Afganisztán = Afghanistan; Azerbajdzsán = Azerbaijan; Bahrein = Bahrain
      Bhután = Bhutan; Banglades = Bangladesh; Brunei; Dél-Korea = South Korea
      Észak-Korea = North Korea; az Egyesült Arab Emírségek = United Arab Emirates / UAE
      Grúzia = Georgia; India; Irak = Iraq; Indonézia = Indonesia; Irán = Iran; Izrael = Israel
      Japán = Japan; Jemen = Yemen; Jordánia = Jordan; Kambodzsa = Cambodia; Katar = Qatar
      Kazahsztán = Kazakhstan; Kína = China; Kirgizisztán = Kyrgyzstan; Kuvait = Kuwait
      Laosz = Laos; Libanon = Lebanon; Malajzia = Malaysia; Mianmar = Myanmar / Burma
      Mongólia = Mongolia; Nepál = Nepal; Omán = Oman; Örményország = Armenia
      Pakisztán = Pakistan; Palesztina = Palestine; Szaúd-Arábia = Saudi Arabia
      Szingapúr = Singapore; Szíria = Syria; Tádzsikisztán = Tajikistan
      Türkmenisztán = Turkmenistan; Üzbegisztán = Uzbekistan; Vietnám = Vietnam
      Ausztrália = Australia; Mikronézia = Micronesia; Algéria = Algeria; Angola; Benin
      Bissau-Guinea = Guinea-Bissau; Botswana; Burkina Faso; Burundi; Csád = Chad
      Dél-Afrika = South Africa; a Dél-afrikai Köztársaság = South Africa
      Dél-Szudán = South Sudan; Dzsibuti = Djibouti; Egyenlítői-Guinea = Equatorial Guinea
      Egyiptom = Egypt; Eritrea; Etiópia = Ethiopia; Gabon; Gambia; Ghána = Ghana; Guinea
      Kamerun = Cameroon; Kenya; Kongó = Congo; a Kongói Köztársaság = Republic of the Congo
      a Kongói Demokratikus Köztársaság = Democratic Republic of the Congo
      a Közép-afrikai Köztársaság = Central African Republic; Lesotho; Libéria = Liberia
      Líbia = Libya; Malawi; Mali; Marokkó = Morocco; Mauritánia = Mauritania
      Mozambik (mozambik?) = Mozambique; Namíbia = Namibia; Niger; Nigéria = Nigeria
      Ruanda = Rwanda; Sierra Leone; Szenegál = Senegal; Szomália = Somalia; Szudán = Sudan
      Tanzánia = Tanzania; Togo; Tunézia = Tunisia; Uganda; Zambia; Zimbabwe (zimbabve)
      a Zöld-foki Köztársaság = Cape Verde / Cabo Verde`,
  },
  {
    kind: 'former country',
    in: `Csehszlovákia = Czechoslovakia; Jugoszlávia = Yugoslavia
      a Szovjetunió = Soviet Union / USSR; a Magyar Királyság = Kingdom of Hungary
      az Osztrák–Magyar Monarchia = Austria-Hungary; Nyugat-Németország = West Germany
      Kelet-Németország = East Germany; Poroszország = Prussia`,
  },
  {
    kind: 'region',
    in: `Európa = Europe; Ázsia = Asia; Afrika = Africa; Amerika = America; Óceánia = Oceania
      Észak-Amerika = North America; Dél-Amerika = South America; Közép-Amerika = Central America
      Latin-Amerika = Latin America; Közép-Európa = Central Europe; Kelet-Európa = Eastern Europe
      Nyugat-Európa = Western Europe; Skandinávia = Scandinavia; Szibéria = Siberia
      a Kárpát-medence = Carpathian Basin; az Európai Unió = European Union; Galícia = Galicia
      Bukovina; Moldva = Moldavia; Bosznia = Bosnia; Korea; Hongkong = Hong Kong; Makaó = Macau`,
    on: `az Antarktisz = Antarctica; a Balkán = Balkans; a Közel-Kelet = Middle East
      a Távol-Kelet = Far East; Havasalföld = Wallachia; Grönland = Greenland`,
  },
  {
    kind: 'island',
    on: `Kréta = Crete; Korfu = Corfu; Rodosz = Rhodes; Korzika = Corsica; Mallorca = Majorca
      Ibiza; Tenerife; Madeira; Bali; Jáva = Java; Szumátra = Sumatra; Borneó = Borneo; Tahiti
      a Kanári-szigetek = Canary Islands; az Azori-szigetek = Azores; Feröer = Faroe Islands`,
    inOrOn: `Szicília = Sicily; Tasmania; Puerto Rico`,
    onOrIn: `Szardínia = Sardinia`,
  },
];
