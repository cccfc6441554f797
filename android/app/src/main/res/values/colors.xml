<resources>
  <color name="accent">#B81D5B</color>
  <color name="background">#FFFFFF</color>
  <color name="launcher_background">#F2EFEB</color>
  <color name="launcher_foreground">#17171A</color>
</resources>
