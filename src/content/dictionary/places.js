export default `
Afrika|n|Africa
Alföld|n|the Great Hungarian Plain
Amerika|n|America
Anglia|n|England
Arad|n|Arad (city in western Romania)
Argentína|n|Argentina
Ausztrália|n|Australia
Ausztria|n|Austria
Ázsia|n|Asia
Bácska|n|Bačka (in Serbia and Hungary)
Bakony|n|the Bakony (mountains north of Lake Balaton)
Bánát|n|the Banat (in Romania, Serbia and Hungary)
Bécs|n|Vienna
Belgium|n|Belgium
Belgrád|n|Belgrade
Beregszász|n|Berehove
Brassó|n|Brașov
Brazília|n|Brazil
Brüsszel|n|Brussels
Buda|n|Buda (the part of Budapest west of the Danube)
Bukarest|n|Bucharest
Bulgária|n|Bulgaria
Bükk|n|the Bükk (mountains in northern Hungary)
Csehország|n|Czechia
Csehszlovákia|n|Czechoslovakia
Csíkszereda|n|Miercurea Ciuc
Dánia|n|Denmark
Debrecen|n|Debrecen (city in eastern Hungary)
Délvidék|n|the former southern lands of Hungary (chiefly Vojvodina)
Dráva|n|the Drava (river)
Dunakanyar|n|the Danube Bend
Dunántúl|n|Transdanubia (Hungary west of the Danube)
Eger|n|Eger (town in northern Hungary, known for its castle and wine)
Egyesült Államok|nphr|the United States
Egyesült Királyság|nphr|the United Kingdom
Egyiptom|n|Egypt
Eszék|n|Osijek
Esztergom|n|Esztergom (town on the Danube, seat of Hungary's Catholic primate)
Észtország|n|Estonia
Európa|n|Europe
Finnország|n|Finland
Franciaország|n|France
Gellért-hegy|n|Gellért Hill in Budapest
Görögország|n|Greece
Győr|n|Győr (city in north-western Hungary)
Halászbástya|n|the Fisherman's Bastion in Budapest
Hollandia|n|the Netherlands
Hortobágy|n|Hortobágy (grassland and national park in eastern Hungary)
Horvátország|n|Croatia
India|n|India
Írország|n|Ireland
Izrael|n|Israel
Japán|n|Japan
Jugoszlávia|n|Yugoslavia
Kanada|n|Canada
Kárpát-medence|n|the Carpathian Basin
Kárpátok|n|the Carpathians
Kassa|n|Košice
Kecskemét|n|Kecskemét (city in central Hungary)
Kékes|n|Kékes (Hungary's highest peak, 1,014 m)
Kijev|n|Kyiv
Kína|n|China
Kisalföld|n|the Little Hungarian Plain
Kolozsvár|n|Cluj-Napoca
Kúria|n|the Curia (Hungary's supreme court)
Lánchíd|n|the Chain Bridge in Budapest
Lengyelország|n|Poland
London|n|London
Margitsziget|n|Margaret Island in Budapest
Marosvásárhely|n|Târgu Mureș
Mátra|n|the Mátra (mountains in northern Hungary)
Mexikó|n|Mexico
Miskolc|n|Miskolc (city in north-eastern Hungary)
Mohács|n|Mohács (town in southern Hungary, site of the defeat of 1526)
Moszkva|n|Moscow
Munkács|n|Mukachevo
Muravidék|n|Prekmurje (in Slovenia)
Nagy-Britannia|n|Great Britain
Nagyvárad|n|Oradea
Németország|n|Germany
Norvégia|n|Norway
Nyíregyháza|n|Nyíregyháza (city in north-eastern Hungary)
Olaszország|n|Italy
Oroszország|n|Russia
Országház|n|the Parliament building in Budapest
Osztrák–Magyar Monarchia|nphr|Austria-Hungary (1867–1918)
Párizs|n|Paris
Partium|n|Partium (western Romania along the Hungarian border)
Pécs|n|Pécs (city in south-western Hungary)
Pest|n|Pest (the part of Budapest east of the Danube)
Portugália|n|Portugal
Pozsony|n|Bratislava
Prága|n|Prague
Róma|n|Rome
Románia|n|Romania
Sepsiszentgyörgy|n|Sfântu Gheorghe
Skócia|n|Scotland
Sopron|n|Sopron (town in western Hungary, by the Austrian border)
Spanyolország|n|Spain
Svájc|n|Switzerland
Svédország|n|Sweden
Szabadka|n|Subotica
Szatmárnémeti|n|Satu Mare
Szeged|n|Szeged (city in southern Hungary, on the Tisza)
Székelyföld|n|Székely Land (in eastern Transylvania)
Székesfehérvár|n|Székesfehérvár (city where Hungary's medieval kings were crowned)
Szentendre|n|Szentendre (town on the Danube north of Budapest)
Szerbia|n|Serbia
Szlovákia|n|Slovakia
Szlovénia|n|Slovenia
Szolnok|n|Szolnok (city in central Hungary, on the Tisza)
Szombathely|n|Szombathely (city in western Hungary)
Szovjetunió|n|the Soviet Union
Szózat|n|the Szózat (Vörösmarty's Appeal, Hungary's second anthem)
Temesvár|n|Timișoara
Tihany|n|Tihany (village and abbey on Lake Balaton)
Tokaj|n|Tokaj (town and wine region in north-eastern Hungary)
Törökország|n|Turkey
Trianon|n|Trianon (the 1920 treaty that redrew Hungary's borders)
Újvidék|n|Novi Sad
Új-Zéland|n|New Zealand
Ukrajna|n|Ukraine
Ungvár|n|Uzhhorod
Varsó|n|Warsaw
Veszprém|n|Veszprém (city north of Lake Balaton)
Visegrád|n|Visegrád (town and castle on the Danube Bend)
Zágráb|n|Zagreb
Zenta|n|Senta
`;
