import { imported, lines, preview } from "./support";

const NETSH = `
Changed the current scope context to 192.168.1.0 scope.

Type : N - NONE, D - DHCP B - BOOTP, U - UNSPECIFIED, R - RESERVATION IP
==================================================================================
IP Address      - Subnet Mask    - Unique ID           - Lease Expires        -Type -Name
==================================================================================

192.168.1.40    - 255.255.255.0  - 02-00-5e-10-00-28   -3/14/2027 8:00:00 AM    -D-  ifp-hall.school.example
192.168.1.41    - 255.255.255.0  -02-00-5e-10-00-29   - NEVER EXPIRES        -D-  ifp-lab.school.example

No of Clients(version 4): 2 in the Scope : 192.168.1.0.

Command completed successfully.`;

const CISCO = `Switch#show ip dhcp binding
Bindings from all pools not associated with VRF:
IP address          Client-ID/              Lease expiration        Type
                    Hardware address/
                    User name
192.168.1.40        0102.005e.1000.28       Mar 14 2027 08:00 AM    Automatic
192.168.1.41        0102.005e.1000.29       Mar 14 2027 08:07 AM    Automatic
Switch#`;

const ARP = `Interface: 192.168.1.5 --- 0x4
  Internet Address      Physical Address      Type
  192.168.1.40          02-00-5e-10-00-28     dynamic
  192.168.1.41          02-00-5e-10-00-29     dynamic`;

const DNSMASQ = `1799400000 02:00:5e:10:00:28 192.168.1.40 ifp-hall 01:02:00:5e:77:00:01
1799400007 02:00:5e:10:00:29 192.168.1.41 ifp-lab *`;

const SHEET = `Building,Room,MAC,IP
North,ifp-hall,02005e100028,192.168.1.40
Subtotal,1,,
South,ifp-lab,02005e100029,192.168.1.41
Total,2,,`;

const HOSTS = ["192.168.1.40", "192.168.1.41"];
const NAMES = ["ifp-hall", "ifp-lab"];

test.each([
  ["netsh", NETSH, NAMES],
  ["Cisco", CISCO, HOSTS],
  [
    "Cisco with a bare MAC",
    CISCO.replace("0102.005e.1000.28", "0200.5e10.0028"),
    HOSTS,
  ],
  ["arp", ARP, HOSTS],
  ["dnsmasq", DNSMASQ, NAMES],
  ["a sheet with totals", SHEET, NAMES],
])("%s gives its two monitors, and no wrong row", (_, text, names) => {
  expect(imported(text)).toMatchObject([
    { name: names[0], host: HOSTS[0], mac: "02:00:5E:10:00:28" },
    { name: names[1], host: HOSTS[1], mac: "02:00:5E:10:00:29" },
  ]);
  expect(preview(text).rows.filter(({ kind }) => kind === "wrong")).toEqual([]);
});

test.each([
  lines("Room,IP", "Hall,10.0.0.4", "Lab,"),
  lines("Hall 10.0.0.4", "Lab 10.0.0"),
])("a last monitor with no whole address is still wrong: %j", (text) => {
  expect(preview(text).rows.at(-1).kind).toBe("wrong");
});
