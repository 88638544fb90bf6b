export default {
  games: {
    title: { regular: 'Regular Season', playoffs: 'Playoffs', unknown: 'Games' },
  },
}
