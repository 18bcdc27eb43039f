@import './theme.css';
@import './base.css';
@import './controls.css';
@import './components.css';
@import './layout.css';
@import './case.css';
