const firstCustomerNames = [
  'Northwind',
  'Contoso Legal',
  'Fabrikam Engineering',
  'Harbor Dental',
  'Café Lumière',
  'Alpine Logistics',
  'Maple Street School',
  'Müller & Söhne',
];

const townPrefixes =
  'Ash Bay Brook Clear East Elm Fair Glen Green High King Lake Mill Oak Red Stone West'.split(' ');
const townSuffixes = 'bridge dale field ford gate haven port ridge view wood'.split(' ');
const industries =
  'Accounting Architects Bakery Clinic Foods Freight Hotel Insurance Motors Pharmacy Realty'.split(' ');

const generatedCustomerNames = townSuffixes.flatMap((suffix) =>
  industries.flatMap((industry) => townPrefixes.map((prefix) => `${prefix}${suffix} ${industry}`)),
);

/** Unique for each index. */
export function getCustomerName(index: number): string {
  return firstCustomerNames[index] ?? generatedCustomerNames[index] ?? `Branch Office ${index}`;
}

export const givenNames =
  'amara ben chloé daniel elena farid grace hiro ines jonas kofi lena marco nadia omar priya sam tessa'.split(
    ' ',
  );
export const familyNames =
  'adams baker chen diaz evans fischer garcia haddad ito jensen khan lopez moreau novak okafor patel rossi silva'.split(
    ' ',
  );
export const departments = 'ACCOUNTS FRONTDESK HR MEETING OFFICE RECEPTION SALES SUPPORT WAREHOUSE'.split(
  ' ',
);
