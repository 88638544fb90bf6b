import { registerRootComponent } from 'expo'
import App from './App'
import { installTypeface } from './src/device/typeface'

installTypeface()
registerRootComponent(App)
