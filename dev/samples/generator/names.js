// Given names are grouped with family names that they often go with.
const TRADITIONS = [
  {
    given: `Camila Santiago Valentina Andrés Lucía Emiliano Ximena Joaquín Renata Diego Inés Tomás
      Paloma Adrián Marisol Gael Itzel Nicolás Daniela Rafael Elena Iker Mariana Thiago Alma Julián
      Catalina Bruno Noemí Esteban Luna Marco Araceli Rubén Celeste Álvaro Belén Dante Julieta Saúl`,
    family: `Hernández Delgado Muñoz Reyes Ortega Vásquez Navarro Ibarra Salazar Peña Cordero Fuentes
      Mejía Aguilar Rosales Quintero Barrera Solís Cabrera Montoya Zamora Ochoa Lozano Treviño`,
  },
  {
    given: `Olivia Henry Charlotte Wyatt Eleanor Jack Violet Mason Nora Levi Sadie Emmett Lucy Miles
      Piper Graham Ellie Sawyer June Cooper Audrey Bennett Josie Eli Clara Tucker Paige Silas Molly
      Reid Evelyn Grant Tessa Oliver Avery Logan Phoebe Asher Stella Wesley Addison Luke Ivy Carter
      Maisie Jasper Lydia Nolan`,
    family: `Thompson Hayes Whitaker Sullivan Porter Caldwell Barnes Fletcher Mercer Holloway Sutton
      Prescott Lambert Tate Garrison Webb Hartley Dawson Ellison Pike Sheridan Atwood Crane Bishop
      Miller Schaefer Vogel Larsen`,
  },
  {
    given: `Imani Malik Aaliyah Jalen Zuri Xavier Amari Kiara Josiah Nyla Darius Sanaa Micah Jada
      Elijah Ja’Nae Khalil Serenity Andre Maya Tyrell Naomi Desmond A’Mya Zion Journee Cedric Simone
      Kendrick Tiana Isaac Gabrielle`,
    family: `Washington Jefferson Coleman Banks Gaines Robinson Freeman Mosley Hairston Booker Carver
      Simmons Tolliver Dorsey Baptiste Whitlock Jackson Greer`,
  },
  {
    given: `Amara Chidi Ngozi Tunde Folake Emeka Adaeze Femi Temi Obinna Yewande Kelechi Ife Dayo`,
    family: `Okafor Balogun Eze Afolabi Nwosu Olawale Obi Adebayo Chukwu Akande`,
  },
  {
    given: `Aarav Ananya Rohan Diya Vihaan Meera Kabir Saanvi Arjun Isha Nikhil Tara Ishaan Kavya Dev
      Riya Aditi Kiran`,
    family: `Patel Sharma Iyer Reddy Kapoor Nair Desai Banerjee Mehta Joshi Rao Kulkarni`,
  },
  {
    given: `Omar Layla Yusuf Noor Zayd Amina Idris Salma Tariq Mariam Sami Hana Bilal Dalia Karim
      Zahra`,
    family: `Haddad Rahman Khoury Nasser Farah Saleh Mansour Abdi Qureshi Al-Amin Warsame Hamdan`,
  },
  {
    given: `Mei Ethan Lily Jun Vivian Kai Mina Aiden Yuna Lucas Iris Evan Chloe Ian Joy Leo Emily
      Ryan Alice Nathan`,
    family: `Chen Kim Tran Park Huang Tanaka Pham Liu Vang Yoon Wong Nakamura Xiong Lê`,
  },
  {
    given: `Maeve Declan Siobhán Ronan Niamh Cillian Orla Seán Fiona Connor Róisín Rory Bridget Colm`,
    family: `O’Brien Gallagher McAllister O’Rourke Brennan Kavanagh Donnelly O’Shea Flynn McKenna`,
  },
  {
    given: `Anya Luka Mila Nikolai Zofia Marek Katya Ivan Petra Emil Nadia Viktor Lena Anton`,
    family: `Novak Kovač Petrenko Dvořák Mazur Horvat Bondar Wójcik Marković Sokol`,
  },
  {
    given: `Amélie Luca Noémie Enzo Margot Rémy Chiara Matteo Élodie Félix Gianna Nico Anaïs Émile`,
    family: `Moreau D’Amico Lefèvre Russo Thibodeaux Bellini Girard DeLuca Beaumont Côté`,
  },
];

const words = (text) => text.split(/\s+/);

/** Returns a function that names children. Only a school of over 230 can get namesakes from it. */
export function nameDealer(random) {
  const nextGivenName = random.dealer(
    TRADITIONS.flatMap(({ given, family }) => {
      const nextFamilyName = random.dealer(words(family));
      return words(given).map((givenName) => ({ givenName, nextFamilyName }));
    }),
  );
  return () => {
    const { givenName, nextFamilyName } = nextGivenName();
    return `${givenName} ${nextFamilyName()}`;
  };
}
