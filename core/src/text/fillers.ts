/** Words that fans leave out of a name: "Spirit" is all of "Team Spirit". In lower case. */
export const FILLER_WORDS = ['team', 'the', 'gaming', 'esport', 'esports']
