/** A clinic 350 m north of the fake phone's position. */
export function createMedicalPlace(values = {}) {
  return {
    id: '3501',
    name: '大安診所',
    kind: 'clinic',
    category: 'clinic',
    lat: 25.02945,
    lon: 121.5434,
    phone: '02-23456789',
    ...values,
  };
}
